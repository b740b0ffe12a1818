import { TONES } from '../../constants/tones';
import type { Run } from '../../types/run';
import type { Interval, Task, TaskType, TimerContent } from '../../types/timer';
import { hasWarning } from '../runs/moments';
import { currentStep, stepAfter } from '../runs/position';
import { totalSeconds } from '../timers/durations';
import { digitsText } from './durations';

export const countText = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(' · ');

export const intervalName = (
  { intervals }: Pick<TimerContent, 'intervals'>,
  index: number,
): string => intervals[index].name || `Interval ${index + 1}`;

export const structureText = (timer: {
  intervals: unknown[];
  repeatCount: number;
}): string =>
  countText(timer.intervals.length, 'interval') +
  (timer.repeatCount > 1 ? ` × ${timer.repeatCount}` : '');

export const summaryText = (timer: TimerContent): string =>
  dotted(structureText(timer), digitsText(totalSeconds(timer)));

const STATE_WORDS = {
  running: null,
  paused: 'Paused',
  finished: 'Finished',
  stopped: 'Stopped',
};

/** A run's state in words. A waiting run says what the tap will start. */
export const runStatusText = (run: Run): string | null => {
  if (run.state !== 'waiting') {
    return STATE_WORDS[run.state];
  }
  const next = stepAfter(run.timer, currentStep(run));
  return next ? `Next: ${intervalName(run.timer, next.index)}` : 'Time is up';
};

export const roundText = ({ timer }: Run, round: number): string | null =>
  timer.repeatCount > 1 ? `Round ${round}/${timer.repeatCount}` : null;

const warningText = (interval: Interval): string | false =>
  hasWarning(interval) && `${interval.sound.warningLeadSec} s warning`;

export const intervalNotes = (interval: Interval): string =>
  dotted(warningText(interval), interval.waitForTap && 'Waits for a tap');

export const soundsText = (interval: Interval): string => {
  const { startTone, endTone, countdownBeeps, vibrate } = interval.sound;
  return dotted(
    `Start: ${TONES[startTone].label}`,
    `End: ${TONES[endTone].label}`,
    warningText(interval),
    countdownBeeps > 0 && countText(countdownBeeps, 'beep'),
    vibrate && 'Vibration',
  );
};

const TASK_WORDS: Record<TaskType, { verb: string; prompt: string }> = {
  call: { verb: 'Call', prompt: 'Tap to call' },
  sms: { verb: 'Text', prompt: 'Tap to send a text to' },
  email: { verb: 'Email', prompt: 'Tap to send an email to' },
};

export const taskText = ({ type, recipient }: Task): string =>
  `${TASK_WORDS[type].verb} ${recipient}`;

export const taskWithTrigger = (task: Task): string =>
  `${taskText(task)} at the ${task.trigger}`;

export const taskPrompt = ({ type, recipient }: Task): string =>
  `${TASK_WORDS[type].prompt} ${recipient}`;
