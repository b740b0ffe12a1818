import type { Run, RunState, Step } from '../../types/run';
import type { Timer, TimerCopy } from '../../types/timer';
import { isActive, stepLengthMs } from './position';

/** Runs of one saved version of a timer share one copy. */
const copyOf = (timer: Timer): TimerCopy => ({
  id: timer.id,
  copyId: `${timer.id}-${timer.updatedAt}`,
  name: timer.name,
  color: timer.color,
  repeatCount: timer.repeatCount,
  intervals: timer.intervals,
});

export const newRun = (
  id: string,
  timer: Timer,
  at: number,
  triggeredBy: Run['triggeredBy'],
  stopsAt: number | null = null,
): Run => ({
  id,
  timer: copyOf(timer),
  startedAt: at,
  state: 'running',
  currentIndex: 0,
  currentRepeat: 1,
  intervalEndsAt: at + stepLengthMs(timer, { index: 0, repeat: 1 }),
  pausedRemainingSec: null,
  triggeredBy,
  stopsAt,
  endedAt: null,
  warned: false,
  startOwed: false,
  attention: triggeredBy === 'schedule' ? 'unseen' : 'touched',
});

export const enterStep = (run: Run, step: Step, at: number): Run => ({
  ...run,
  state: 'running',
  currentIndex: step.index,
  currentRepeat: step.repeat,
  intervalEndsAt: at + stepLengthMs(run.timer, step),
  pausedRemainingSec: null,
  warned: false,
  startOwed: false,
});

/** Leaves the run waiting, finished or stopped. */
export const halt = (run: Run, state: RunState, at: number): Run => ({
  ...run,
  state,
  intervalEndsAt: null,
  pausedRemainingSec: null,
  endedAt: isActive({ state }) ? null : at,
});
