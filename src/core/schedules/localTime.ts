import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY, HOUR, MINUTE } from '../../constants/time';
import { offsetAt } from './zone';

dayjs.extend(utc);

/** The instant on the local clock, in a dayjs pattern. */
export const localText = (instant: number, pattern: string): string =>
  dayjs.utc(instant + offsetAt(instant)).format(pattern);

/** The day number of a `YYYY-MM-DD` date. */
export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

/** The local date, counted in days from 1970-01-01. */
export const localDay = (instant: number): number =>
  Math.floor((instant + offsetAt(instant)) / DAY);

export const weekdayOf = (day: number): number =>
  new Date(day * DAY).getUTCDay() || 7;

export const msIntoDay = (timeOfDay: string): number =>
  Number(timeOfDay.slice(0, 2)) * HOUR + Number(timeOfDay.slice(3)) * MINUTE;

/**
 * The instant of a local time. One that a clock change skips moves forward by the gap, and one
 * that it repeats is the first. Engines disagree on both, so this works from UTC offsets.
 */
export const localInstant = (
  day: number,
  timeOfDay: string,
): { at: number; irregular: boolean } => {
  const wall = day * DAY + msIntoDay(timeOfDay);
  const before = offsetAt(wall - DAY);
  const after = offsetAt(wall + DAY);
  if (before === after) {
    return { at: wall - before, irregular: false };
  }
  const fitsBefore = offsetAt(wall - before) === before;
  const fitsAfter = offsetAt(wall - after) === after;
  return {
    at: wall - (fitsAfter && !fitsBefore ? after : before),
    irregular: fitsBefore === fitsAfter,
  };
};
