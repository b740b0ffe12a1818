import { RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  error: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap },
  floating: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    width: 60,
    height: 60,
    borderRadius: RADIUS.form,
    boxShadow: palette.shadow,
  },
}));
