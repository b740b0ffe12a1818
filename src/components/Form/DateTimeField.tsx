import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import type { DateTimeInputProps } from '../../services/Services';
import { Hint } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Field } from './Field';
import { useStyles } from './Form.styles';

interface Props extends DateTimeInputProps {
  error?: string;
  hint?: string;
  accessory?: ReactNode;
}

export const DateTimeField = ({ error, hint, accessory, ...input }: Props) => {
  const styles = useStyles();
  const { DateTimeInput } = useRuntime();
  return (
    <Field label={input.label} error={error}>
      <View style={layout.row}>
        <View style={[styles.box, layout.fill, !!error && styles.invalid]}>
          <DateTimeInput {...input} />
        </View>
        {accessory}
      </View>
      <Hint text={hint} />
    </Field>
  );
};
