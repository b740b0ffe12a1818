import { View } from 'react-native';
import { splitSeconds } from '../../core/wording/durations';
import { layout } from '../Basics/layout';
import { SelectField } from '../Form/SelectField';

const upTo = (length: number) =>
  Array.from({ length }, (_, value) => ({ value, label: String(value) }));

const UNITS = [
  { part: 'hours', label: 'Hours', size: 3600, options: upTo(24) },
  { part: 'minutes', label: 'Minutes', size: 60, options: upTo(60) },
  { part: 'seconds', label: 'Seconds', size: 1, options: upTo(60) },
] as const;

interface Props {
  totalSec: number;
  onChange(totalSec: number): void;
}

export const DurationFields = ({ totalSec, onChange }: Props) => {
  const parts = splitSeconds(totalSec);
  return (
    <View style={layout.row}>
      {UNITS.map(({ part, label, size, options }) => (
        <SelectField
          key={part}
          label={label}
          options={options}
          value={parts[part]}
          onChange={amount =>
            onChange(totalSec + (amount - parts[part]) * size)
          }
          style={layout.fill}
        />
      ))}
    </View>
  );
};
