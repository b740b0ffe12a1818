import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  line: {
    marginHorizontal: -SPACE.tight,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.hair,
    borderRadius: 12,
  },
  currentLine: { backgroundColor: palette.accentTint },
  draftRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.gap,
    borderRadius: RADIUS.input,
  },
  lifted: {
    zIndex: 1,
    backgroundColor: palette.page,
    boxShadow: palette.shadow,
  },
  handle: {
    width: TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
