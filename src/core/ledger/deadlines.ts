import { ENDED_RUN_LINGER_MS } from '../../constants/limits';
import type { Facts } from '../../types/ledger';
import type { Run } from '../../types/run';
import { firstOf } from '../../utils/lists';
import { nextBeepAt } from '../runs/cues';
import { momentsAhead } from '../runs/moments';
import { isScheduled, startsAfter } from '../schedules/marks';

const nextRunAlertAt = (run: Run, afterMs: number): number => {
  for (const { at, warningAt } of momentsAhead(run)) {
    if (at > afterMs) {
      return warningAt !== null && warningAt > afterMs ? warningAt : at;
    }
  }
  return Infinity;
};

/** The first start, warning or boundary after the instant; Infinity if there is none. */
export const nextAlertAt = (
  { timers, ledger }: Facts,
  afterMs: number,
): number =>
  Math.min(
    ...ledger.runs.map(run => nextRunAlertAt(run, afterMs)),
    ...timers
      .filter(isScheduled)
      .map(
        timer =>
          firstOf(startsAfter(timer, ledger.marks, afterMs))?.at ?? Infinity,
      ),
  );

/** When the open app next has something to do; Infinity if never. */
export const nextDeadline = (facts: Facts, now: number): number =>
  Math.min(
    nextAlertAt(facts, now),
    ...facts.ledger.runs.map(run =>
      run.endedAt === null
        ? nextBeepAt(run, now)
        : run.endedAt + ENDED_RUN_LINGER_MS,
    ),
  );
