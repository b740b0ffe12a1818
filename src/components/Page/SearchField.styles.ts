import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  card: { paddingLeft: SPACE.inset, paddingRight: SPACE.hair, gap: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACE.tight,
    fontSize: 15,
    color: palette.ink,
  },
}));
