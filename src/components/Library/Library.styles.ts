import { RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.gap },
  words: { paddingRight: SPACE.tight },
  deleteBackdrop: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: RADIUS.card,
    backgroundColor: palette.dangerFill,
  },
}));
