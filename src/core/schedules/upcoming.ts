import type { Ledger, Occurrence } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { firstOf, takeWhile } from '../../utils/lists';
import { markOf, startsAfter } from './marks';
import { occurrencesAfter } from './occurrences';

export interface Upcoming {
  timer: Timer;
  next: Occurrence | null;
  /** The starts before `next` that the user skipped. */
  skipped: Occurrence[];
}

const upcomingOf = (
  timer: Timer,
  marks: Ledger['marks'],
  now: number,
): Upcoming => {
  const next = firstOf(startsAfter(timer, marks, now));
  const { skipped } = markOf(timer, marks);
  return {
    timer,
    next,
    skipped: takeWhile(
      occurrencesAfter(timer.schedule, now),
      ({ at }) => at !== next?.at,
    ).filter(({ slot }) => skipped.includes(slot)),
  };
};

/** Schedules with a start ahead. Skips and the off switch don't move a row from under the thumb. */
export const listUpcoming = (
  timers: Timer[],
  marks: Ledger['marks'],
  now: number,
): Upcoming[] => {
  const firstAt = ({ skipped, next }: Upcoming) => (skipped[0] ?? next).at;
  return timers
    .filter(({ schedule }) => schedule.mode !== 'none')
    .map(timer => upcomingOf(timer, marks, now))
    .filter(({ next, skipped }) => next || skipped.length > 0)
    .sort((a, b) => firstAt(a) - firstAt(b));
};

export const setSkipped = (
  ledger: Ledger,
  timer: Timer,
  { slot }: Occurrence,
  isSkipped: boolean,
): Ledger => {
  const mark = markOf(timer, ledger.marks);
  const others = mark.skipped.filter(other => other !== slot);
  const skipped = isSkipped ? [...others, slot] : others;
  return {
    ...ledger,
    marks: { ...ledger.marks, [timer.id]: { ...mark, skipped } },
  };
};
