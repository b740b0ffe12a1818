import { TYPE } from '../../constants/metrics';
import { themedSheet } from '../../hooks/themedSheet';

export const useStyles = themedSheet(palette => ({
  ...TYPE,
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onFill: { color: palette.onFill },
  danger: { color: palette.danger },
  caution: { color: palette.caution },
}));
