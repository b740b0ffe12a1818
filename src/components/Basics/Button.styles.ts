import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    borderRadius: RADIUS.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
  worded: { paddingHorizontal: 14, paddingVertical: SPACE.gap },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.fill },
  danger: { backgroundColor: palette.dangerFill },
  header: { backgroundColor: palette.fillPanel },
  soft: { backgroundColor: palette.accentTint },
  link: {},
  quiet: {},
}));
