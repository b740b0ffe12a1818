import { deliveryTime } from '../../core/alerts/phoneLimits';
import type { PhoneLimits } from '../../types/alert';

/** Whether the user has the app in front of them, as of one pass of the routine. */
export interface Presence {
  now: number;
  isForeground: boolean;
  /** When the app last came to the foreground. */
  openedAt: number;
  /** The latest pass in the foreground. */
  lastWatchedAt: number;
  previousPassAt: number;
}

export const NOT_YET_OPENED: Presence = {
  now: -Infinity,
  isForeground: false,
  openedAt: -Infinity,
  lastWatchedAt: -Infinity,
  previousPassAt: -Infinity,
};

export const nextPresence = (
  before: Presence,
  now: number,
  isForeground: boolean,
): Presence => ({
  now,
  isForeground,
  // Never ahead of a clock that was set back, or cues would be silent until it caught up.
  openedAt: before.isForeground ? Math.min(before.openedAt, now) : now,
  lastWatchedAt: isForeground ? now : before.lastWatchedAt,
  previousPassAt: before.now,
});

/** The app was already open when the notification for that instant would have come. */
export const wasWatched = (
  at: number,
  presence: Presence,
  limits: PhoneLimits,
): boolean =>
  presence.isForeground && deliveryTime(at, limits) > presence.openedAt;

/** The app was too busy to withdraw the notification for that instant, so it has sounded. */
export const missedWithdrawal = (
  at: number,
  { previousPassAt }: Presence,
  { withdrawMs }: PhoneLimits,
): boolean => withdrawMs > 0 && at > previousPassAt + withdrawMs;
