import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Basics/Button';
import { IconLine } from '../Basics/IconLine';
import { useStyles } from './Feedback.styles';

/** Something that the user should know, with the button that puts it right. */
export const Notice = ({
  text,
  action,
}: {
  text: string;
  action?: ButtonProps;
}) => {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <IconLine icon={TriangleAlert} ink="caution" text={text} />
      {action && <Button {...action} style={styles.noticeAction} />}
    </View>
  );
};
