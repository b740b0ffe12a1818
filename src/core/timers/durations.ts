import type { Interval, TimerContent } from '../../types/timer';

type Timed = Pick<Interval, 'durationSec'>;

export const sumSeconds = (intervals: Timed[]): number =>
  intervals.reduce((sum, { durationSec }) => sum + durationSec, 0);

export const totalSeconds = (
  timer: Pick<TimerContent, 'repeatCount'> & { intervals: Timed[] },
): number => sumSeconds(timer.intervals) * timer.repeatCount;
