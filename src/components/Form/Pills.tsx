import { View } from 'react-native';
import { Label } from '../Basics/Label';
import { Tap } from '../Basics/Tap';
import { useStyles } from './Form.styles';

interface Props<T extends string> {
  label: string;
  /** Each value's label. */
  options: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

/** One choice out of a few. */
export const Pills = <T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {(Object.keys(options) as T[]).map(option => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.choice,
            styles.pill,
            option === value && styles.chosen,
          ]}
        >
          <Label
            ink={option === value ? 'onFill' : 'ink'}
            style={styles.choiceText}
          >
            {options[option]}
          </Label>
        </Tap>
      ))}
    </View>
  );
};
