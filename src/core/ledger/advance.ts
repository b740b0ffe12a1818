import { ENDED_RUN_LINGER_MS } from '../../constants/limits';
import type { DueTask, Facts, Ledger } from '../../types/ledger';
import type { Cue, Run } from '../../types/run';
import { orUnchanged } from '../../utils/lists';
import { advanceRun } from '../runs/advanceRun';
import { startMoment } from '../runs/moments';
import { momentCue } from '../runs/cues';
import { startDueRuns } from '../schedules/startDueRuns';
import { addDueTasks, dueTasksAt } from '../tasks/dueTasks';

interface Advanced {
  ledger: Ledger;
  cues: Cue[];
  fellDue: DueTask[];
}

const isListed = ({ endedAt }: Run, now: number): boolean =>
  endedAt === null || Math.abs(now - endedAt) < ENDED_RUN_LINGER_MS;

const asSeen = (run: Run): Run =>
  run.attention === 'unseen' ? { ...run, attention: 'seen' } : run;

/** The ledger as it stands at `now`. It is the same object if nothing happened. */
export const advance = (
  facts: Facts,
  now: number,
  isWatched: boolean,
): Advanced => {
  const ledger = startDueRuns(facts, now);
  const cues: Cue[] = [];
  const fellDue: DueTask[] = [];

  const advanced = ledger.runs.map(stored => {
    const { run, passed, cue } = advanceRun(stored, now);
    const start = facts.ledger.runs.includes(stored)
      ? null
      : startMoment(stored, stored.startedAt);
    for (const moment of start ? [start, ...passed] : passed) {
      fellDue.push(...dueTasksAt({ run, moment }));
    }
    const latestCue = cue ?? (start && momentCue({ run, moment: start }));
    if (latestCue) {
      cues.push(latestCue);
    }
    return isWatched ? asSeen(run) : run;
  });

  const runs = orUnchanged(
    ledger.runs,
    advanced.filter(run => isListed(run, now)),
  );
  const dueTasks = addDueTasks(ledger.dueTasks, fellDue);
  const isSame = runs === ledger.runs && dueTasks === ledger.dueTasks;
  return {
    ledger: isSame ? ledger : { ...ledger, runs, dueTasks },
    cues,
    fellDue,
  };
};
