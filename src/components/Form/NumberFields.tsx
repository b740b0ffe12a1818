import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { clamp } from '../../utils/clamp';
import { Button } from '../Basics/Button';
import { layout } from '../Basics/layout';
import { Field } from './Field';
import { useStyles } from './Form.styles';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

const Stepper = ({
  label,
  value,
  min,
  max,
  onChange,
  children,
}: PropsWithChildren<Props>) => {
  const stepBy = (change: number) => () =>
    onChange(clamp(value + change, min, max));
  const name = label.toLowerCase();
  return (
    <View style={layout.row}>
      <Button
        label={`Decrease ${name}`}
        icon={Minus}
        iconOnly
        disabled={value <= min}
        onPress={stepBy(-1)}
      />
      {children}
      <Button
        label={`Increase ${name}`}
        icon={Plus}
        iconOnly
        disabled={value >= max}
        onPress={stepBy(1)}
      />
    </View>
  );
};

export const CountField = ({
  error,
  ...stepper
}: Props & { error?: string }) => {
  const styles = useStyles();
  const { label, value, onChange } = stepper;
  return (
    <Field label={label} error={error}>
      <Stepper {...stepper}>
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={3}
          value={value ? String(value) : ''}
          onChangeText={text => onChange(Number.parseInt(text, 10) || 0)}
          style={[
            styles.box,
            styles.text,
            styles.count,
            !!error && styles.invalid,
          ]}
        />
      </Stepper>
    </Field>
  );
};

export const SliderField = ({
  valueText,
  ...stepper
}: Props & { valueText: string }) => {
  const styles = useStyles();
  const { accent, rule } = usePalette();
  const { label, value, min, max, onChange } = stepper;
  return (
    <Field label={`${label}: ${valueText}`}>
      <Stepper {...stepper}>
        {/* Keyboards and screen readers use the buttons on either side. */}
        <View aria-hidden style={layout.fill}>
          <Slider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={1}
            onValueChange={onChange}
            minimumTrackTintColor={accent}
            maximumTrackTintColor={rule}
            thumbTintColor={accent}
            style={styles.slider}
          />
        </View>
      </Stepper>
    </Field>
  );
};
