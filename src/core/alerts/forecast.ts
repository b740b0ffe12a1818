import { WEEK } from '../../constants/time';
import type { Facts } from '../../types/ledger';
import type { Run, RunMoment } from '../../types/run';
import { firstOf } from '../../utils/lists';
import { momentsAhead } from '../runs/moments';
import { createAdmission, scheduledRun } from '../schedules/admission';
import { isScheduled, startsAfter } from '../schedules/marks';

/** Ends the search when every start ahead would find the app full. */
const LONGEST_LOCKOUT = 6 * WEEK;

interface Entry {
  at: number;
  happen(): RunMoment | null;
}

/**
 * The moments of all runs in order of time, if the app stays closed. That includes scheduled runs
 * that don't exist yet. It is lazy, so the cost follows what is read, not the timers' length.
 */
export function* forecast(
  { timers, ledger }: Facts,
  now: number,
): Generator<RunMoment, void> {
  const agenda: Entry[] = [];
  const admit = createAdmission(ledger.runs);

  const follow = <T extends { at: number }>(
    sequence: Iterator<T, void>,
    handle: (item: T) => { event?: RunMoment; giveUp?: boolean },
  ): void => {
    const item = firstOf(sequence);
    if (!item) {
      return;
    }
    const happen = () => {
      const { event = null, giveUp } = handle(item);
      if (!giveUp) {
        follow(sequence, handle);
      }
      return event;
    };
    const later = agenda.findIndex(({ at }) => at > item.at);
    agenda.splice(later < 0 ? agenda.length : later, 0, {
      at: item.at,
      happen,
    });
  };
  const followRun = (run: Run) =>
    follow(momentsAhead(run), moment => ({ event: { run, moment } }));

  ledger.runs.forEach(followRun);
  for (const timer of timers.filter(isScheduled)) {
    follow(startsAfter(timer, ledger.marks, now), start => {
      const run = scheduledRun(timer, start);
      const { admitted } = admit(run);
      if (admitted) {
        followRun(run);
      }
      return { giveUp: !admitted && start.at > now + LONGEST_LOCKOUT };
    });
  }

  for (let entry = agenda.shift(); entry; entry = agenda.shift()) {
    const event = entry.happen();
    if (event) {
      yield event;
    }
  }
}
