import { SECOND } from '../../constants/time';
import type { Moment, Run, RunState } from '../../types/run';
import type { Interval } from '../../types/timer';
import { currentStep, isActive, stepAfter, stepLengthMs } from './position';

export const hasWarning = ({ sound, durationSec }: Interval): boolean =>
  sound.warningTone !== null &&
  sound.warningLeadSec > 0 &&
  sound.warningLeadSec < durationSec;

/** The start of the interval that the run is in. */
export const startMoment = (run: Run, at: number): Moment => ({
  at,
  step: currentStep(run),
  completed: false,
  began: currentStep(run),
  state: 'running',
  warningAt: null,
});

const stateAfter = (
  { waitForTap }: Interval,
  isLast: boolean,
  isCutOff: boolean,
): RunState => {
  if (isLast && !waitForTap) {
    return 'finished';
  }
  if (isCutOff) {
    return 'stopped';
  }
  return waitForTap ? 'waiting' : 'running';
};

/** What will happen to the run if nobody touches it. Advancing and planning both read this. */
export function* momentsAhead(run: Run): Generator<Moment, void> {
  const stopsAt = run.stopsAt ?? Infinity;
  let { state, warned, intervalEndsAt: at } = run;
  let step = currentStep(run);
  let warningAt: number | null = null;

  while (at !== null) {
    const interval = run.timer.intervals[step.index];
    const leadAt = at - interval.sound.warningLeadSec * SECOND;
    if (!warned && hasWarning(interval) && leadAt < stopsAt) {
      warningAt = leadAt;
    }
    if (at > stopsAt) {
      break;
    }
    const next = stepAfter(run.timer, step);
    state = stateAfter(interval, next === null, at === stopsAt);
    const began = state === 'running' ? next : null;
    yield { at, step, completed: true, began, state, warningAt };

    at = began && at + stepLengthMs(run.timer, began);
    step = began ?? step;
    warned = false;
    warningAt = null;
  }

  if (run.stopsAt !== null && isActive({ state })) {
    yield {
      at: stopsAt,
      step,
      completed: false,
      began: null,
      state: 'stopped',
      warningAt,
    };
  }
}
