import { View } from 'react-native';
import { DAY_NAMES, EVERY_DAY } from '../../constants/time';
import { Button } from '../Basics/Button';
import { Label } from '../Basics/Label';
import { Tap } from '../Basics/Tap';
import { Field } from './Field';
import { useStyles } from './Form.styles';

const SHORTCUTS = {
  'Every day': EVERY_DAY,
  Weekdays: [1, 2, 3, 4, 5],
  Weekends: [6, 7],
};

interface Props {
  value: number[];
  error?: string;
  onChange(weekdays: number[]): void;
}

export const WeekdayField = ({ value, error, onChange }: Props) => {
  const styles = useStyles();
  const flip = (flipped: number) =>
    onChange(
      EVERY_DAY.filter(day => value.includes(day) !== (day === flipped)),
    );

  return (
    <Field label="Days" error={error}>
      <View style={styles.days}>
        {EVERY_DAY.map(day => {
          const isChosen = value.includes(day);
          return (
            <Tap
              key={day}
              role="checkbox"
              aria-label={DAY_NAMES[day - 1]}
              aria-checked={isChosen}
              onPress={() => flip(day)}
              style={styles.dayCell}
            >
              <View
                style={[styles.choice, styles.day, isChosen && styles.chosen]}
              >
                <Label
                  ink={isChosen ? 'onFill' : 'ink'}
                  maxFontSizeMultiplier={1.2}
                  style={styles.choiceText}
                >
                  {DAY_NAMES[day - 1].slice(0, 2)}
                </Label>
              </View>
            </Tap>
          );
        })}
      </View>
      <View style={styles.days}>
        {Object.entries(SHORTCUTS).map(([label, days]) => (
          <Button
            key={label}
            label={label}
            look="link"
            style={styles.shortcut}
            onPress={() => onChange(days)}
          />
        ))}
      </View>
    </Field>
  );
};
