import * as v from 'valibot';
import type { Schedule } from '../../types/timer';
import { wholeNumber, type FieldErrors } from '../validation';
import { isPastOnce, startTimeOf } from './occurrences';

const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

export const dailyRuleSchema = v.object({
  timeOfDay: timeOfDaySchema,
  weekdays: v.array(wholeNumber(1, 7)),
});

export const scheduleSchema = v.object({
  ...dailyRuleSchema.entries,
  mode: v.picklist(['none', 'once', 'daily']),
  startAt: v.nullable(v.number()),
  endTime: v.nullable(timeOfDaySchema),
  enabled: v.boolean(),
  armedAt: v.number(),
  notificationIds: v.array(v.string()),
});

/** Rules that hold when a schedule is entered. Time and travel may break them for a stored one. */
export const scheduleErrors = (
  schedule: Schedule,
  saved: Schedule,
  now: number,
): FieldErrors<Schedule> => {
  const { mode, weekdays, startAt, endTime } = schedule;
  const errors: FieldErrors<Schedule> = {};
  if (mode === 'daily' && weekdays.length === 0) {
    errors.weekdays = 'Choose at least one day';
  }
  const isNewlyEntered = mode !== saved.mode || startAt !== saved.startAt;
  if (isNewlyEntered && isPastOnce(schedule, now)) {
    errors.startAt = 'Choose a time in the future';
  }
  if (mode !== 'none' && endTime === startTimeOf(schedule)) {
    errors.endTime = 'The end must differ from the start';
  }
  return errors;
};
