import { LIMITS } from '../../constants/limits';
import type { Ledger, LedgerChange } from '../../types/ledger';
import type { Run, RunControl } from '../../types/run';
import { upsert } from '../../utils/lists';
import { controlRun } from '../runs/controlRun';
import { startMoment } from '../runs/moments';
import { isActive } from '../runs/position';

export const EMPTY_LEDGER: Ledger = {
  runs: [],
  missed: [],
  dueTasks: [],
  marks: {},
  presses: [],
};

/** Starts nothing when the most runs allowed are active. */
export const addRun = (ledger: Ledger, run: Run): LedgerChange =>
  ledger.runs.filter(isActive).length < LIMITS.activeRuns
    ? {
        ledger: { ...ledger, runs: [...ledger.runs, run] },
        started: { run, moment: startMoment(run, run.startedAt) },
      }
    : { ledger };

export const applyControl = (
  ledger: Ledger,
  runId: string,
  control: RunControl,
  now: number,
): LedgerChange => {
  const before = ledger.runs.find(({ id }) => id === runId);
  if (!before) {
    return { ledger };
  }
  const { run, began } = controlRun(before, control, now);
  return {
    ledger: { ...ledger, runs: upsert(ledger.runs, run) },
    started: began ? { run, moment: startMoment(run, now) } : undefined,
  };
};

export const dropDueTasks = (ledger: Ledger, ids: string[]): Ledger => ({
  ...ledger,
  dueTasks: ledger.dueTasks.filter(({ id }) => !ids.includes(id)),
});

export const dropMissedTask = (
  ledger: Ledger,
  entryIds: string[],
  taskId: string,
): Ledger => ({
  ...ledger,
  missed: ledger.missed.map(entry =>
    entryIds.includes(entry.id)
      ? { ...entry, taskIds: entry.taskIds.filter(id => id !== taskId) }
      : entry,
  ),
});

export const dropMissed = (ledger: Ledger, timerId: string): Ledger => ({
  ...ledger,
  missed: ledger.missed.filter(({ timer }) => timer.id !== timerId),
});

export const stopRunsOf = (
  ledger: Ledger,
  timerId: string,
  now: number,
): Ledger => ({
  ...ledger,
  runs: ledger.runs.map(run =>
    run.timer.id === timerId ? controlRun(run, 'stop', now).run : run,
  ),
});

/** Drops what a deleted timer leaves behind. */
export const forgetTimer = (ledger: Ledger, timerId: string): Ledger => ({
  ...dropMissed(ledger, timerId),
  dueTasks: ledger.dueTasks.filter(({ timer }) => timer.id !== timerId),
  marks: Object.fromEntries(
    Object.entries(ledger.marks).filter(([id]) => id !== timerId),
  ),
});
