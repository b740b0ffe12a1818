import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useStyles } from './Button.styles';
import { Label, type Ink } from './Label';
import { Tap } from './Tap';

const INKS = {
  primary: 'onFill',
  danger: 'onFill',
  header: 'onFill',
  soft: 'accent',
  link: 'accent',
  quiet: 'muted',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where the label leans on what is around it. */
  spokenLabel?: string;
  onPress(): void;
  look?: keyof typeof INKS;
  icon?: LucideIcon;
  /** Shows the icon alone; the label stays as its accessible name. */
  iconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  spokenLabel = label,
  onPress,
  look = 'soft',
  icon: Icon,
  iconOnly,
  disabled,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tap
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[look], !iconOnly && styles.worded, style]}
    >
      {Icon && <Icon color={palette[INKS[look]]} size={iconOnly ? 22 : 18} />}
      {!iconOnly && (
        <Label type="row" ink={INKS[look]} style={styles.label}>
          {label}
        </Label>
      )}
    </Tap>
  );
};
