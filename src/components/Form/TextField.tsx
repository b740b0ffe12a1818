import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Field } from './Field';
import { useStyles } from './Form.styles';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export const TextField = ({ label, error, ...input }: Props) => {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <Field label={label} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={muted}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          !!error && styles.invalid,
        ]}
      />
    </Field>
  );
};
