import { Text, type TextProps } from 'react-native';
import type { TYPE } from '../../constants/metrics';
import { useStyles } from './Label.styles';

export type Ink = 'ink' | 'muted' | 'accent' | 'onFill' | 'danger' | 'caution';

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  ink?: Ink;
}

/** Text in the app's type scale and palette. */
export const Label = ({
  type = 'body',
  ink = 'ink',
  style,
  ...rest
}: Props) => {
  const styles = useStyles();
  return <Text {...rest} style={[styles[type], styles[ink], style]} />;
};

/** A small, muted line. It takes no room when there is nothing to say. */
export const Hint = ({ text }: { text?: string | null }) =>
  text ? (
    <Label type="meta" ink="muted">
      {text}
    </Label>
  ) : null;
