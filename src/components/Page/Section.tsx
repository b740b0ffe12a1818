import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';

interface Props {
  children: ReactNode;
  title: string;
  action?: ReactNode;
}

export const Section = ({ title, action, children }: Props) => (
  <View style={layout.stack}>
    <View style={layout.row}>
      <Label role="heading" type="section" style={layout.fill}>
        {title}
      </Label>
      {action}
    </View>
    {children}
  </View>
);
