import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/metrics';
import { Button, type ButtonProps } from '../Basics/Button';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { useStyles } from './Page.styles';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  action?: ButtonProps;
  /** A tab has none, and leaves room for its overlapping card instead. */
  onBack?(): void;
}

/** Longer titles are users' own names, and are set smaller to fit. */
const LONG_TITLE = 14;

export const PageHeader = ({
  title,
  subtitle,
  action,
  onBack,
}: PageHeaderProps) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        !onBack && styles.tabHeader,
        { paddingTop: top + SPACE.inset },
      ]}
    >
      {onBack && (
        <Button
          label="Back"
          icon={ArrowLeft}
          iconOnly
          look="header"
          onPress={onBack}
        />
      )}
      <View style={layout.fill}>
        <Label
          role="heading"
          type={title.length > LONG_TITLE ? 'section' : 'title'}
          ink="onFill"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Label>
        {!!subtitle && (
          <Label ink="onFill" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Label>
        )}
      </View>
      {action && <Button look="header" {...action} />}
    </View>
  );
};
