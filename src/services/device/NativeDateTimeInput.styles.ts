import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
  },
  value: { ...TYPE.row, color: palette.ink },
  unset: { ...TYPE.row, color: palette.muted },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flex: 1 },
  sheet: {
    borderTopLeftRadius: RADIUS.form,
    borderTopRightRadius: RADIUS.form,
    backgroundColor: palette.card,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.tight },
  title: { ...TYPE.row, flex: 1, textAlign: 'center', color: palette.ink },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
  },
  actionLabel: { ...TYPE.row, color: palette.accent },
  spinner: { alignSelf: 'center' },
}));
