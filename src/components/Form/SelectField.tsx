import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { layout } from '../Basics/layout';
import { Field } from './Field';
import { useStyles } from './Form.styles';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const SelectField = <T,>({
  label,
  options,
  value,
  onChange,
  accessory,
  style,
}: Props<T>) => {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <Field label={label} style={style}>
      <View style={layout.row}>
        <View style={[styles.box, layout.fill]}>
          <Picker
            accessibilityLabel={label}
            selectedValue={String(value)}
            onValueChange={(_, index) => onChange(options[index].value)}
            mode="dropdown"
            dropdownIconColor={muted}
            style={styles.picker}
            itemStyle={styles.wheel}
          >
            {options.map(option => (
              <Picker.Item
                key={option.label}
                label={option.label}
                value={String(option.value)}
              />
            ))}
          </Picker>
        </View>
        {accessory}
      </View>
    </Field>
  );
};
