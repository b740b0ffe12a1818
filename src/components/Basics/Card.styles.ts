import { HEADER_OVERLAP, RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    boxShadow: palette.shadow,
    padding: SPACE.inset,
    gap: SPACE.tight,
  },
  edged: { borderLeftWidth: 4 },
  captioned: { borderRadius: RADIUS.form, gap: SPACE.gap },
  overlap: {
    marginTop: -HEADER_OVERLAP,
    marginHorizontal: SPACE.gutter,
    minHeight: 52,
    padding: 0,
    flexDirection: 'row',
    alignItems: 'center',
    zIndex: 1,
  },
}));
