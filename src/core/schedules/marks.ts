import { DAY } from '../../constants/time';
import type { Ledger, Occurrence, ScheduleMark } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { takeWhile } from '../../utils/lists';
import { occurrencesAfter } from './occurrences';

/** Time zones differ by at most 26 hours, so no older slot can come round again. */
const HANDLED_SLOTS_KEPT = 3;

export const isScheduled = ({ schedule }: Timer): boolean =>
  schedule.mode !== 'none' && schedule.enabled;

export const markOf = (timer: Timer, marks: Ledger['marks']): ScheduleMark => {
  const { armedAt } = timer.schedule;
  const stored: ScheduleMark | undefined = marks[timer.id];
  return stored?.armedAt === armedAt
    ? stored
    : {
        armedAt,
        upTo: armedAt,
        handled: stored?.handled ?? [],
        skipped: stored?.skipped ?? [],
      };
};

export const isStillToStart = (
  mark: ScheduleMark,
  { slot }: Occurrence,
): boolean => !mark.handled.includes(slot) && !mark.skipped.includes(slot);

/** The occurrences after the instant that are neither skipped nor handled. */
export function* startsAfter(
  timer: Timer,
  marks: Ledger['marks'],
  afterMs: number,
): Generator<Occurrence, void> {
  const mark = markOf(timer, marks);
  for (const occurrence of occurrencesAfter(timer.schedule, afterMs)) {
    if (isStillToStart(mark, occurrence)) {
      yield occurrence;
    }
  }
}

/** A mark ahead of the clock comes back to it. If it was far ahead, its dates are still to come. */
const notAheadOf = (now: number, mark: ScheduleMark): ScheduleMark =>
  mark.upTo <= now
    ? mark
    : {
        ...mark,
        upTo: now,
        handled: mark.upTo > now + DAY ? [] : mark.handled,
      };

/** The starts that fell due since the schedule's mark, and the mark moved past them. */
export const takeDueStarts = (
  timer: Timer,
  marks: Ledger['marks'],
  now: number,
): { mark: ScheduleMark; due: Occurrence[] } => {
  const mark = notAheadOf(now, markOf(timer, marks));
  const from =
    mark.armedAt <= now ? Math.max(mark.upTo, mark.armedAt) : mark.upTo;
  const passed = takeWhile(
    occurrencesAfter(timer.schedule, from),
    ({ at }) => at <= now,
  );
  const latest = passed.at(-1);
  if (!latest) {
    return { mark, due: [] };
  }
  const slots = passed.slice(-HANDLED_SLOTS_KEPT).map(({ slot }) => slot);
  return {
    mark: {
      ...mark,
      upTo: latest.at,
      handled: [...new Set([...mark.handled, ...slots])].slice(
        -HANDLED_SLOTS_KEPT,
      ),
      skipped: mark.skipped.filter(slot => slot > latest.slot),
    },
    due: passed.filter(occurrence => isStillToStart(mark, occurrence)),
  };
};
