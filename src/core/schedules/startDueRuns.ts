import { LIMITS } from '../../constants/limits';
import type { Facts, Ledger, MissedStart } from '../../types/ledger';
import type { Run } from '../../types/run';
import { byTime, orUnchanged, take } from '../../utils/lists';
import { momentsAhead, startMoment } from '../runs/moments';
import { endsUnattendedAt } from '../runs/position';
import { enterStep } from '../runs/transitions';
import { tasksAt } from '../tasks/dueTasks';
import { createAdmission, scheduledRun } from './admission';
import { isScheduled, takeDueStarts } from './marks';

type Reason = MissedStart['reason'];

const byStart = (a: Run, b: Run): number => a.startedAt - b.startedAt;

/** The tasks that an untouched run reaches. Its first round holds them all. */
const taskIdsReached = (untouched: Run): string[] => {
  const run = enterStep(
    untouched,
    { index: 0, repeat: 1 },
    untouched.startedAt,
  );
  const tasks = [
    startMoment(run, run.startedAt),
    ...take(momentsAhead(run), run.timer.intervals.length),
  ].flatMap(moment => tasksAt({ run, moment }));
  return [...new Set(tasks.map(({ id }) => id))];
};

const missedStart = ([run, reason]: [Run, Reason]): MissedStart => ({
  id: run.id,
  timer: run.timer,
  at: run.startedAt,
  reason,
  taskIds: taskIdsReached(run),
});

const collectDue = ({ timers, ledger }: Facts, now: number) => {
  let { marks } = ledger;
  const newcomers = timers.filter(isScheduled).flatMap(timer => {
    const { mark, due } = takeDueStarts(timer, marks, now);
    if (mark !== marks[timer.id]) {
      marks = { ...marks, [timer.id]: mark };
    }
    return due
      .map(occurrence => scheduledRun(timer, occurrence))
      .filter(({ id }) => !ledger.runs.some(run => run.id === id));
  });
  return { marks, newcomers: newcomers.sort(byStart) };
};

const findMissed = (
  existing: Run[],
  newcomers: Run[],
  now: number,
): Map<Run, Reason> => {
  const missed = new Map<Run, Reason>();
  for (const run of [...existing, ...newcomers]) {
    if (run.attention === 'unseen' && endsUnattendedAt(run) <= now) {
      missed.set(run, 'away');
    }
  }
  if (newcomers.length > 0) {
    const admit = createAdmission(existing);
    for (const newcomer of newcomers) {
      const { admitted, replaced } = admit(newcomer);
      replaced.forEach(run => missed.set(run, 'unanswered'));
      if (!admitted) {
        missed.set(newcomer, 'tooManyRuns');
      }
    }
  }
  return missed;
};

/** Turns every occurrence up to `now` into one run, still at its start, or one missed entry. */
export const startDueRuns = (facts: Facts, now: number): Ledger => {
  const { ledger } = facts;
  const { marks, newcomers } = collectDue(facts, now);
  const missed = findMissed(ledger.runs, newcomers, now);
  if (newcomers.length === 0 && missed.size === 0) {
    return marks === ledger.marks ? ledger : { ...ledger, marks };
  }

  const entries = [...missed]
    .sort(([a], [b]) => byStart(a, b))
    .slice(-LIMITS.missedEntries)
    .map(missedStart);
  // An entry logged under a wrong clock gives way when its day really comes.
  const restarted = new Set(newcomers.map(({ id }) => id));
  const earlier = ledger.missed.filter(({ id }) => !restarted.has(id));
  return {
    ...ledger,
    marks,
    runs: [...ledger.runs, ...newcomers].filter(run => !missed.has(run)),
    missed: orUnchanged(
      ledger.missed,
      [...earlier, ...entries].sort(byTime).slice(-LIMITS.missedEntries),
    ),
    // A missed entry offers its run's tasks itself.
    dueTasks: ledger.dueTasks.filter(
      ({ runId }) => !entries.some(({ id }) => id === runId),
    ),
  };
};
