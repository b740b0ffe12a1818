import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useStyles } from './Card.styles';
import { Label } from './Label';
import { layout } from './layout';

/** A list's card, with a coloured left edge. */
export const Card = ({
  edge,
  style,
  ...rest
}: ViewProps & { edge?: string }) => {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        !!edge && [styles.edged, { borderLeftColor: edge }],
        style,
      ]}
    />
  );
};

interface CaptionedCardProps {
  caption: string;
  icon: LucideIcon;
  children: ReactNode;
}

/** One group of a form or a detail screen. */
export const CaptionedCard = ({
  caption,
  icon: Icon,
  children,
}: CaptionedCardProps) => {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <Card style={styles.captioned}>
      <View style={layout.row}>
        <Icon color={accent} size={16} />
        <Label role="heading" type="caption" ink="muted">
          {caption}
        </Label>
      </View>
      {children}
    </Card>
  );
};

/** The card that reaches up into a tab's header. */
export const OverlapCard = ({ style, ...rest }: ViewProps) => {
  const styles = useStyles();
  return <Card {...rest} style={[styles.overlap, style]} />;
};
