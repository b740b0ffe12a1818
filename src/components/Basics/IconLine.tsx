import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Label, type Ink } from './Label';
import { layout } from './layout';

interface Props {
  icon: LucideIcon;
  text: string;
  ink?: Ink;
  type?: 'body' | 'meta';
}

export const IconLine = ({
  icon: Icon,
  text,
  ink = 'muted',
  type = 'body',
}: Props) => {
  const palette = usePalette();
  return (
    <View style={[layout.row, layout.shrink]}>
      <View>
        <Icon color={palette[ink]} size={type === 'meta' ? 14 : 18} />
      </View>
      <Label type={type} ink={ink} style={layout.shrink}>
        {text}
      </Label>
    </View>
  );
};
