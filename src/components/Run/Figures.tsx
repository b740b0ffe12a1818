import { View } from 'react-native';
import { digitsText } from '../../core/wording/durations';
import { Label } from '../Basics/Label';
import { useStyles } from './Run.styles';

interface DigitsProps {
  seconds: number;
  size: 'ring' | 'card' | 'total';
}

const TEST_IDS = {
  ring: 'interval-remaining',
  card: 'interval-remaining',
  total: 'total-remaining',
};

export const Digits = ({ seconds, size }: DigitsProps) => {
  const styles = useStyles();
  return (
    <Label
      testID={TEST_IDS[size]}
      type="digits"
      maxFontSizeMultiplier={size === 'ring' ? 1 : 1.3}
      style={[
        styles[`${size}Digits`],
        size === 'ring' && seconds >= 3600 && styles.longRingDigits,
      ]}
    >
      {digitsText(seconds)}
    </Label>
  );
};

export const ProgressFill = ({
  done,
  color,
}: {
  done: number;
  color: string;
}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.progressFill,
        { backgroundColor: color, transform: [{ scaleX: done }] },
      ]}
    />
  );
};
