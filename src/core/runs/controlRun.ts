import { SECOND } from '../../constants/time';
import type { Run, RunControl } from '../../types/run';
import { currentStep, intervalMsLeft, isActive, stepAfter } from './position';
import { enterStep, halt } from './transitions';

interface ControlledRun {
  run: Run;
  /** An interval began, so its start tone and tasks are due. */
  began?: boolean;
}

const pause = (run: Run, now: number): Run => ({
  ...run,
  state: 'paused',
  intervalEndsAt: null,
  pausedRemainingSec: intervalMsLeft(run, now) / SECOND,
});

const resume = (run: Run, now: number): ControlledRun => ({
  run: {
    ...run,
    state: 'running',
    intervalEndsAt: now + intervalMsLeft(run, now),
    pausedRemainingSec: null,
    startOwed: false,
  },
  began: run.startOwed,
});

const moveOn = (run: Run, now: number): ControlledRun => {
  const next = stepAfter(run.timer, currentStep(run));
  if (!next) {
    return { run: halt(run, 'finished', now) };
  }
  const entered = enterStep(run, next, now);
  return run.state === 'paused'
    ? { run: { ...pause(entered, now), startOwed: true } }
    : { run: entered, began: true };
};

/** Applies a tap to a run already advanced to `now`. A tap that no longer fits does nothing. */
export const controlRun = (
  untouched: Run,
  control: RunControl,
  now: number,
): ControlledRun => {
  const run: Run = { ...untouched, attention: 'touched' };
  if (!isActive(run)) {
    return { run };
  }
  switch (control) {
    case 'pause':
      return { run: run.state === 'running' ? pause(run, now) : run };
    case 'resume':
      return run.state === 'paused' ? resume(run, now) : { run };
    case 'continue':
      return run.state === 'waiting' ? moveOn(run, now) : { run };
    case 'skip':
      return moveOn(run, now);
    case 'stop':
      return { run: halt(run, 'stopped', now) };
  }
};
