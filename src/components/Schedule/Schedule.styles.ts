import { RADIUS, SPACE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  sentence: {
    padding: SPACE.gap,
    borderRadius: RADIUS.input,
    backgroundColor: palette.accentTint,
  },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.hair,
    borderRadius: SPACE.tight,
    backgroundColor: palette.page,
  },
  liveBadge: { backgroundColor: palette.accentTint },
  missedHead: { flexDirection: 'row', alignItems: 'flex-start' },
  revealed: { boxShadow: `0 0 0 2px ${palette.accent}` },
}));
