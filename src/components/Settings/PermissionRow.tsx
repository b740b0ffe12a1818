import { View } from 'react-native';
import type { PermissionState } from '../../services/Services';
import { Button } from '../Basics/Button';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';

const WORDS = {
  granted: { status: 'Allowed', ink: 'muted', remedy: null },
  askable: { status: 'Not allowed yet', ink: 'muted', remedy: 'Allow' },
  blocked: { status: 'Off', ink: 'danger', remedy: 'Open Settings' },
} as const;

interface Props {
  name: string;
  access: PermissionState;
  onRemedy(): void;
}

export const PermissionRow = ({ name, access, onRemedy }: Props) => {
  const { status, ink, remedy } = WORDS[access];
  return (
    <View testID="permission-row" style={layout.row}>
      <View style={layout.rowBody}>
        <Label type="row">{name}</Label>
        <Label ink={ink}>{status}</Label>
      </View>
      {remedy && (
        <Button
          label={remedy}
          spokenLabel={`${remedy}: ${name}`}
          onPress={onRemedy}
        />
      )}
    </View>
  );
};
