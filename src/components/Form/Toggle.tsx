import { Platform, Pressable, Switch, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Hint, Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { useStyles } from './Form.styles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const Toggle = ({ label, value, onChange }: Props) => {
  const styles = useStyles();
  const { fill, accent, outline, rule } = usePalette();
  // On iOS the track carries the colour; elsewhere the thumb does.
  const colors =
    Platform.OS === 'ios'
      ? { trackColor: { true: fill } }
      : {
          trackColor: { true: `${accent}66`, false: rule },
          thumbColor: value ? accent : outline,
        };
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      {...colors}
      hitSlop={10}
      style={styles.toggle}
    />
  );
};

export const ToggleRow = ({ hint, ...toggle }: Props & { hint?: string }) => (
  <View style={layout.row}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={layout.rowBody}
      onPress={() => toggle.onChange(!toggle.value)}
    >
      <Label type="row">{toggle.label}</Label>
      <Hint text={hint} />
    </Pressable>
    <Toggle {...toggle} />
  </View>
);
