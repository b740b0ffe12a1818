import { LIMITS } from '../../constants/limits';
import { DAY, WEEK } from '../../constants/time';
import type { Alert } from '../../types/alert';
import type { Ledger } from '../../types/ledger';
import { takeWhile } from '../../utils/lists';
import { scheduledRunId } from '../schedules/admission';
import { dailyOccurrences } from '../schedules/occurrences';

/** The run that a pressed notification speaks of. A repeat speaks of its latest occurrence. */
export const pressedRunId = ({ run, timerId }: Alert, now: number): string => {
  if (typeof run === 'string') {
    return run;
  }
  const recent = takeWhile(
    dailyOccurrences(run, now - WEEK - DAY),
    ({ at }) => at <= now,
  );
  return scheduledRunId(timerId, recent[recent.length - 1]);
};

/** The phone may report one press several times. Returns the same ledger for a known one. */
export const recordPress = (
  ledger: Ledger,
  alert: Alert,
  now: number,
): Ledger => {
  const key = alert.kind === 'start' ? pressedRunId(alert, now) : alert.key;
  return ledger.presses.includes(key)
    ? ledger
    : {
        ...ledger,
        presses: [...ledger.presses, key].slice(-LIMITS.rememberedPresses),
      };
};
