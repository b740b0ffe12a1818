import Volume2 from 'lucide-react-native/icons/volume-2';
import { TONE_IDS, TONES, type ToneId } from '../../constants/tones';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../Basics/Button';
import { SelectField } from '../Form/SelectField';

const OPTIONS = TONE_IDS.map(value => ({ value, label: TONES[value].label }));

interface Props<T> {
  label: string;
  value: ToneId | NoInfer<T>;
  /** A choice to offer before the tones, such as "Off". */
  extra?: { value: T; label: string };
  onChange(tone: ToneId | T): void;
}

/** Chooses a tone, and plays it when chosen. */
export const ToneField = <T extends null = never>({
  label,
  value,
  extra,
  onChange,
}: Props<T>) => {
  const { speaker } = useRuntime();
  const preview = (tone: ToneId | null) => {
    if (tone && tone !== 'silent') {
      speaker.play(tone);
    }
  };
  return (
    <SelectField<ToneId | T>
      label={label}
      options={extra ? [extra, ...OPTIONS] : OPTIONS}
      value={value}
      onChange={tone => {
        onChange(tone);
        preview(tone);
      }}
      accessory={
        <Button
          label={`Play ${label.toLowerCase()}`}
          icon={Volume2}
          iconOnly
          disabled={!value || value === 'silent'}
          onPress={() => preview(value)}
        />
      }
    />
  );
};
