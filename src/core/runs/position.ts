import { SECOND } from '../../constants/time';
import type { Run, Step } from '../../types/run';
import type { Interval, TimerContent } from '../../types/timer';
import { clamp } from '../../utils/clamp';
import { sumSeconds } from '../timers/durations';

export const isActive = ({ state }: Pick<Run, 'state'>): boolean =>
  state !== 'finished' && state !== 'stopped';

export const currentStep = (run: Run): Step => ({
  index: run.currentIndex,
  repeat: run.currentRepeat,
});

export const currentInterval = (run: Run): Interval =>
  run.timer.intervals[run.currentIndex];

export const stepLengthMs = (timer: TimerContent, step: Step): number =>
  timer.intervals[step.index].durationSec * SECOND;

export const stepAfter = (
  timer: TimerContent,
  { index, repeat }: Step,
): Step | null => {
  if (index + 1 < timer.intervals.length) {
    return { index: index + 1, repeat };
  }
  return repeat < timer.repeatCount ? { index: 0, repeat: repeat + 1 } : null;
};

/** Never more than the interval's length, even when the clock was set back. */
export const intervalMsLeft = (run: Run, now: number): number =>
  run.intervalEndsAt === null
    ? Math.round((run.pausedRemainingSec ?? 0) * SECOND)
    : clamp(
        run.intervalEndsAt - now,
        0,
        currentInterval(run).durationSec * SECOND,
      );

export const wholeSecondsLeft = (run: Run, now: number): number =>
  Math.ceil(intervalMsLeft(run, now) / SECOND);

export const secondsAfterInterval = (run: Run): number => {
  const { intervals, repeatCount } = run.timer;
  return (
    sumSeconds(intervals.slice(run.currentIndex + 1)) +
    sumSeconds(intervals) * (repeatCount - run.currentRepeat)
  );
};

/** When the run ends if nobody touches it; Infinity if it needs a tap first. */
export const endsUnattendedAt = (run: Run): number => {
  const { intervals, repeatCount } = run.timer;
  const firstAhead = run.currentRepeat < repeatCount ? 0 : run.currentIndex;
  const waits = intervals.some(
    ({ waitForTap }, index) => waitForTap && index >= firstAhead,
  );
  const finishesAt =
    waits || run.intervalEndsAt === null
      ? Infinity
      : run.intervalEndsAt + secondsAfterInterval(run) * SECOND;
  return run.endedAt ?? Math.min(finishesAt, run.stopsAt ?? Infinity);
};
