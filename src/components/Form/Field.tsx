import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { ErrorText } from '../Feedback/ErrorText';

interface Props {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its error beneath. */
export const Field = ({ label, error, style, children }: Props) => (
  <View style={[layout.tightStack, style]}>
    <Label ink="muted">{label}</Label>
    {children}
    <ErrorText message={error} />
  </View>
);
