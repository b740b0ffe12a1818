import { LIMITS } from '../../constants/limits';
import type { Occurrence } from '../../types/ledger';
import type { Run } from '../../types/run';
import type { Timer } from '../../types/timer';
import { advanceRun } from '../runs/advanceRun';
import { endsUnattendedAt } from '../runs/position';
import { newRun } from '../runs/transitions';
import { stopTimeFor } from './occurrences';

/** An occurrence always gives the same id, however the app learns of it. */
export const scheduledRunId = (timerId: string, { slot }: Occurrence): string =>
  `${timerId}@${slot}`;

export const scheduledRun = (timer: Timer, occurrence: Occurrence): Run =>
  newRun(
    scheduledRunId(timer.id, occurrence),
    timer,
    occurrence.at,
    'schedule',
    stopTimeFor(timer.schedule, occurrence.at),
  );

const isReplacedBy = (newcomer: Run, run: Run): boolean =>
  run.timer.id === newcomer.timer.id &&
  run.attention !== 'touched' &&
  advanceRun(run, newcomer.startedAt).run.state === 'waiting';

/**
 * Decides, for scheduled runs given in order of their start, whether each finds room and which
 * unanswered runs it replaces. It serves starts in the past and starts still to be planned.
 */
export const createAdmission = (existing: Run[]) => {
  const seat = (run: Run) => ({ run, until: endsUnattendedAt(run) });
  let seats = existing.map(seat);

  return (newcomer: Run): { admitted: boolean; replaced: Run[] } => {
    const active = seats.filter(({ until }) => until > newcomer.startedAt);
    const replaced = active
      .map(({ run }) => run)
      .filter(run => isReplacedBy(newcomer, run));
    seats = active.filter(({ run }) => !replaced.includes(run));
    const admitted = seats.length < LIMITS.activeRuns;
    if (admitted) {
      seats.push(seat(newcomer));
    }
    return { admitted, replaced };
  };
};
