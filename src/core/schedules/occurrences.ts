import { DAY, EVERY_DAY } from '../../constants/time';
import type { Occurrence } from '../../types/ledger';
import type { DailyRule, Schedule } from '../../types/timer';
import { firstOf } from '../../utils/lists';
import {
  localDay,
  localInstant,
  localText,
  msIntoDay,
  weekdayOf,
} from './localTime';

/** Every start strictly after the instant, in the local zone. Endless, if any day is chosen. */
export function* dailyOccurrences(
  { timeOfDay, weekdays }: DailyRule,
  afterMs: number,
): Generator<Occurrence, void> {
  if (!EVERY_DAY.some(weekday => weekdays.includes(weekday))) {
    return;
  }
  let previous = afterMs;
  // From yesterday, since a gap can push a late start past midnight.
  for (let day = localDay(afterMs) - 1; ; day++) {
    if (weekdays.includes(weekdayOf(day))) {
      const { at, irregular } = localInstant(day, timeOfDay);
      if (at > previous) {
        const date = new Date(day * DAY).toISOString().slice(0, 10);
        yield { at, slot: `${date}T${timeOfDay}`, irregular };
        previous = at;
      }
    }
  }
}

/** The first start strictly after the instant; Infinity when no weekday is chosen. */
export const nextDailyStart = (rule: DailyRule, afterMs: number): number =>
  firstOf(dailyOccurrences(rule, afterMs))?.at ?? Infinity;

export function* occurrencesAfter(
  schedule: Schedule,
  afterMs: number,
): Generator<Occurrence, void> {
  const { mode, startAt } = schedule;
  if (mode === 'daily') {
    yield* dailyOccurrences(schedule, afterMs);
  } else if (mode === 'once' && startAt !== null && startAt > afterMs) {
    yield {
      at: startAt,
      slot: new Date(startAt).toISOString(),
      irregular: false,
    };
  }
}

export const isPastOnce = ({ mode, startAt }: Schedule, now: number): boolean =>
  mode === 'once' && (startAt ?? now) <= now;

/** The local `HH:mm` at which the schedule starts. */
export const startTimeOf = ({ mode, startAt, timeOfDay }: Schedule): string =>
  mode === 'once' && startAt !== null ? localText(startAt, 'HH:mm') : timeOfDay;

export const endsNextDay = (schedule: Schedule): boolean =>
  schedule.endTime !== null && schedule.endTime <= startTimeOf(schedule);

/** When "end at" stops the run that starts at the given instant. */
export const stopTimeFor = (
  schedule: Schedule,
  startAt: number,
): number | null => {
  if (schedule.endTime === null) {
    return null;
  }
  const startTime = startTimeOf(schedule);
  const today = localDay(startAt);
  const startDay =
    localInstant(today, startTime).at > startAt ? today - 1 : today;
  const daysLater = endsNextDay(schedule) ? 1 : 0;
  const { at } = localInstant(startDay + daysLater, schedule.endTime);
  // A clock change can move the start past the end; the run then keeps its set length.
  return at > startAt
    ? at
    : startAt +
        daysLater * DAY +
        msIntoDay(schedule.endTime) -
        msIntoDay(startTime);
};
