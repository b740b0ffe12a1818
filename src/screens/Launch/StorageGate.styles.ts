import { SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: palette.fill,
  },
}));
