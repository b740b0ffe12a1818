import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../../constants/metrics';

/** Arrangements that need no colour. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  stack: { gap: SPACE.gap },
  tightStack: { gap: SPACE.hair },
  trailing: { alignItems: 'flex-end' },
  page: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.inset,
    gap: SPACE.gap,
  },
  centeredText: { textAlign: 'center', maxWidth: '100%' },
  /** The part of a row that takes the spare width, tall enough to tap. */
  rowBody: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 2 },
});
