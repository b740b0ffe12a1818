import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACE, TAB_BAR_HEIGHT } from '../../constants/metrics';
import { useStoreValue } from '../../hooks/useStore';
import { Label } from '../Basics/Label';
import { useStyles } from './Feedback.styles';

const Bubble = ({ text }: { text?: string }) => {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Label type="row" style={styles.toastText}>
        {text}
      </Label>
    </View>
  );
};

const config: ToastConfig = {
  info: ({ text1, isVisible }) => isVisible && <Bubble text={text1} />,
};

export const ToastHost = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useStoreValue(state => state.shell.toast);
  useEffect(() => {
    if (toast) {
      Toast.show({ text1: toast.text });
    }
  }, [toast]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.toastLayer]}>
      <Toast
        config={config}
        type="info"
        position="bottom"
        swipeable={false}
        bottomOffset={bottom + TAB_BAR_HEIGHT + SPACE.gutter}
      />
    </View>
  );
};
