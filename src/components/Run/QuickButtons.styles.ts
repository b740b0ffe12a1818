import { RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  hint: { paddingHorizontal: SPACE.inset, paddingVertical: SPACE.tight },
  strip: { padding: SPACE.tight, gap: SPACE.tight },
  button: {
    maxWidth: 170,
    padding: SPACE.tight,
    paddingRight: SPACE.gap,
    borderRadius: RADIUS.input,
    backgroundColor: palette.page,
  },
  icon: { padding: 10, borderRadius: 12 },
}));
