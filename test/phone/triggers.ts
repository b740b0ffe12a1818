import type { Alert } from '../../src/types/alert';

// When each OS fires a trigger. It shares no code with the planner that it is there to check.

export type Platform = 'ios' | 'android';

export interface Trigger {
  id: string;
  alert: Alert;
  /** The first date as a local time, which is all that iOS keeps. */
  wall: number;
  /** Null while the phone lists the trigger but holds no alarm for it. */
  firesAt: number | null;
}

const DAY = 86_400_000;
const PERIODS = { daily: DAY, weekly: 7 * DAY };

const offsetAt = (instant: number) =>
  -new Date(instant).getTimezoneOffset() * 60_000;

export const wallTime = (instant: number): number =>
  Math.ceil(instant / 1000) * 1000 + offsetAt(instant);

/** None for a time that a clock change skips, two for one that it repeats. */
const instantsShowing = (wall: number): number[] =>
  [wall - offsetAt(wall - DAY), wall - offsetAt(wall + DAY)].filter(
    at => wallTime(at) === wall,
  );

/** A repeat matches the local time and ignores its first date. */
const nextOnIos = ({ alert, wall }: Trigger, now: number): number | null => {
  const period = alert.repeat ? PERIODS[alert.repeat] : 0;
  const turns = period && Math.floor((wallTime(now) - wall) / period);
  const walls = [-1, 0, 1, 2].map(turn => wall + (turns + turn) * period);
  return walls.flatMap(instantsShowing).find(at => at > now) ?? null;
};

/** A repeat honours its first date, then adds a fixed period. */
const nextOnAndroid = (
  { alert: { at, repeat } }: Trigger,
  now: number,
): number =>
  repeat && at <= now
    ? at + (Math.floor((now - at) / PERIODS[repeat]) + 1) * PERIODS[repeat]
    : at;

export const nextFiring = (
  platform: Platform,
  trigger: Trigger,
  now: number,
): number | null =>
  platform === 'ios' ? nextOnIos(trigger, now) : nextOnAndroid(trigger, now);
