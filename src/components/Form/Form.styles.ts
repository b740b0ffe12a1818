import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  box: {
    minHeight: 48,
    backgroundColor: palette.page,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  invalid: { borderColor: palette.danger },
  text: { paddingHorizontal: 14, fontSize: 16, color: palette.ink },
  multiline: {
    minHeight: 110,
    maxHeight: 200,
    paddingVertical: SPACE.gap,
    textAlignVertical: 'top',
  },
  count: { flex: 1, minWidth: 0, textAlign: 'center' },
  picker: {
    minHeight: 46,
    paddingHorizontal: SPACE.tight,
    marginRight: SPACE.hair,
    borderWidth: 0,
    borderRadius: RADIUS.input,
    backgroundColor: 'transparent',
    fontSize: 16,
    color: palette.ink,
  },
  wheel: { height: 120, fontSize: 18, color: palette.ink },
  toggle: { minHeight: 26 },
  slider: { height: TOUCH_SIZE },

  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  chosen: { borderColor: palette.fill, backgroundColor: palette.fill },
  choiceText: { fontSize: 13, fontWeight: '600' },
  pills: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexGrow: 1, minHeight: TOUCH_SIZE, paddingHorizontal: 9 },

  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchCell: {
    width: '20%',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },

  // Reaches into the card's padding, so that seven days fit a small phone.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACE.tight,
  },
  dayCell: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: '90%', maxWidth: 42, aspectRatio: 1 },
  shortcut: { flexGrow: 1, paddingHorizontal: SPACE.hair },
}));
