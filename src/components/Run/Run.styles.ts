import { SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  cardDigits: { fontSize: 34, lineHeight: 44 },
  totalDigits: { lineHeight: 22 },
  ringDigits: { fontSize: 62, lineHeight: 76 },
  longRingDigits: { fontSize: 46 },

  progressTrack: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  progressFill: { flex: 1, transformOrigin: 'left' },
  cardFoot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACE.hair,
    columnGap: SPACE.inset,
    rowGap: SPACE.tight,
  },

  startAtTop: { transform: [{ rotate: '-90deg' }] },
  insideRing: {
    position: 'absolute',
    inset: SPACE.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringLine: { minHeight: 20, paddingHorizontal: SPACE.gutter },
}));
