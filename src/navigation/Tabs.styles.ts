import { SPACE, TYPE } from '../constants/metrics';
import { themedSheet } from '../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  bar: {
    backgroundColor: palette.card,
    borderTopWidth: 0,
    borderTopLeftRadius: 25,
    borderTopRightRadius: 25,
    boxShadow: palette.shadow,
    paddingTop: SPACE.tight,
  },
  label: { ...TYPE.meta, fontFamily: 'System', fontWeight: '600' },
  badge: {
    backgroundColor: palette.fill,
    color: palette.onFill,
    fontSize: 11,
    fontWeight: '700',
    end: -10,
  },
}));
