import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';

export const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: SPACE.gap },
});
