import type { Run, RunMoment } from './run';
import type { Timer, TimerCopy } from './timer';

export interface Occurrence {
  at: number;
  /** The local date and set time, which stay the same across time zones. */
  slot: string;
  /** A clock change skips or repeats its local time. */
  irregular: boolean;
}

/** How far one schedule has been handled. */
export interface ScheduleMark {
  /** The schedule's `armedAt` that this mark counts from. */
  armedAt: number;
  upTo: number;
  /** The latest slots, so that flying west starts no day twice. */
  handled: string[];
  skipped: string[];
}

export interface MissedStart {
  /** The id its run had, or would have had. */
  id: string;
  timer: TimerCopy;
  at: number;
  reason: 'away' | 'unanswered' | 'tooManyRuns';
  taskIds: string[];
}

export interface DueTask {
  id: string;
  runId: string;
  timer: TimerCopy;
  taskId: string;
  at: number;
}

/** What has run and what is owed. It is one stored value, so a crash can't part its lists. */
export interface Ledger {
  runs: Run[];
  /** Oldest first. */
  missed: MissedStart[];
  dueTasks: DueTask[];
  /** By timer id. */
  marks: Record<string, ScheduleMark>;
  /** Notification presses already answered. */
  presses: string[];
}

export interface LedgerChange {
  ledger: Ledger;
  /** The interval that the change started, if any. */
  started?: RunMoment;
}

/** The stored facts from which, with the time, everything else follows. */
export interface Facts {
  timers: Timer[];
  ledger: Ledger;
}
