import { HEADER_OVERLAP, RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  header: {
    backgroundColor: palette.fill,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
  },
  tabHeader: { paddingBottom: SPACE.gap + HEADER_OVERLAP },

  footer: {
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.form,
    borderTopRightRadius: RADIUS.form,
    boxShadow: palette.shadow,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    gap: SPACE.tight,
  },
}));
