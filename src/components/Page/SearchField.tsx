import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Button } from '../Basics/Button';
import { OverlapCard } from '../Basics/Card';
import { useStyles } from './SearchField.styles';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
}

export const SearchField = ({
  label,
  placeholder = label,
  value,
  onChange,
}: Props) => {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <OverlapCard style={styles.card}>
      <Search color={muted} size={18} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {!!value && (
        <Button
          label="Clear"
          icon={X}
          iconOnly
          look="quiet"
          onPress={() => onChange('')}
        />
      )}
    </OverlapCard>
  );
};
