import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';

export const styles = StyleSheet.create({
  categories: {
    flexGrow: 1,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.hair,
  },
});
