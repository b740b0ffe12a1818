import { SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  progressTrack: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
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
