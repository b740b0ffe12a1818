import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Button, type ButtonProps } from '../Basics/Button';
import { Card } from '../Basics/Card';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { useStyles } from './Feedback.styles';

interface Props {
  icon: LucideIcon;
  title: string;
  hint: string;
  actions?: ButtonProps[];
}

export const EmptyState = ({ icon: Icon, title, hint, actions }: Props) => {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <Card style={styles.empty}>
      <View style={styles.emptyIcon}>
        <Icon color={accent} size={28} />
      </View>
      <Label role="heading" type="section" style={layout.centeredText}>
        {title}
      </Label>
      <Label ink="muted" style={layout.centeredText}>
        {hint}
      </Label>
      {actions && (
        <View style={[layout.wrap, styles.emptyActions]}>
          {actions.map(action => (
            <Button key={action.label} style={layout.grow} {...action} />
          ))}
        </View>
      )}
    </Card>
  );
};
