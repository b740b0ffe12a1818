import type { ToneId } from '../constants/tones';

export interface Preferences {
  defaultTone: ToneId;
  keepAwake: boolean;
  /** Android can't tell a refusal from never having been asked. */
  askedForNotifications: boolean;
  /** How many unreadable values the user has already been told of. */
  setAsideSeen: number;
}
