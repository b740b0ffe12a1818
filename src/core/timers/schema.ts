import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { TONE_IDS } from '../../constants/tones';
import type { Interval, Timer } from '../../types/timer';
import { scheduleSchema } from '../schedules/schema';
import { taskSchema } from '../tasks/schema';
import { textUpTo, wholeNumber } from '../validation';

export const TOO_MANY_INTERVALS = `A timer holds at most ${LIMITS.intervals} intervals`;
export const TOO_MANY_TASKS = `A timer holds at most ${LIMITS.tasks} tasks`;

/** Names the limit that the intervals are over, if any. */
export const sizeError = (
  intervals: { tasks: unknown[] }[],
): string | undefined => {
  if (intervals.length > LIMITS.intervals) {
    return TOO_MANY_INTERVALS;
  }
  return intervals.flatMap(({ tasks }) => tasks).length > LIMITS.tasks
    ? TOO_MANY_TASKS
    : undefined;
};

export const toneSchema = v.picklist(TONE_IDS);
export const colorSchema = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/));

export const intervalSchema: v.GenericSchema<unknown, Interval> = v.object({
  id: v.string(),
  name: textUpTo(LIMITS.intervalName),
  durationSec: wholeNumber(
    1,
    LIMITS.durationSec,
    'Set a duration of at least 1 second',
  ),
  color: colorSchema,
  waitForTap: v.boolean(),
  sound: v.object({
    startTone: toneSchema,
    endTone: toneSchema,
    warningTone: v.nullable(toneSchema),
    warningLeadSec: wholeNumber(0, LIMITS.warningLeadSec),
    countdownBeeps: wholeNumber(0, LIMITS.countdownBeeps),
    vibrate: v.boolean(),
  }),
  tasks: v.array(taskSchema),
});

export const timerContentFields = {
  name: v.pipe(textUpTo(LIMITS.timerName), v.nonEmpty('Enter a name')),
  color: colorSchema,
  repeatCount: wholeNumber(
    1,
    LIMITS.repeats,
    `Enter a number from 1 to ${LIMITS.repeats}`,
  ),
  intervals: v.pipe(
    v.array(intervalSchema),
    v.nonEmpty('Add at least one interval'),
    v.check(
      intervals => !sizeError(intervals),
      ({ input }) => sizeError(input) ?? '',
    ),
  ),
};

/** What the editor accepts and what storage reads back. */
export const timerSchema: v.GenericSchema<unknown, Timer> = v.object({
  ...timerContentFields,
  id: v.string(),
  isQuick: v.boolean(),
  quickOrder: v.nullable(v.number()),
  sourcePresetId: v.nullable(v.string()),
  createdAt: v.number(),
  updatedAt: v.number(),
  schedule: scheduleSchema,
});
