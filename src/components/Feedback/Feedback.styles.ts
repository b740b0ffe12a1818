import { RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: RADIUS.form,
    backgroundColor: palette.card,
    zIndex: 1,
  },
  dialogContent: {
    padding: SPACE.gutter,
    paddingBottom: SPACE.gap,
    gap: SPACE.tight,
  },
  dialogWords: { gap: SPACE.tight, marginBottom: SPACE.tight },

  empty: { alignItems: 'center', padding: SPACE.gutter },
  emptyIcon: {
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentTint,
  },
  emptyActions: { alignSelf: 'stretch', marginTop: SPACE.tight },

  notice: {
    backgroundColor: palette.cautionTint,
    borderRadius: RADIUS.input,
    padding: SPACE.gap,
    gap: SPACE.tight,
  },
  noticeAction: { backgroundColor: palette.card },

  toastLayer: { pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.input,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
  toastText: { color: palette.page, textAlign: 'center' },
}));
