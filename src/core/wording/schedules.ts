import { DAY_NAMES, EVERY_DAY } from '../../constants/time';
import type { Run } from '../../types/run';
import type { Schedule } from '../../types/timer';
import { localDay, localText } from '../schedules/localTime';
import { waitText } from './durations';
import { dotted } from './timers';

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export const clockText = (timeOfDay: string, uses24Hours: boolean): string => {
  const hour = Number(timeOfDay.slice(0, 2));
  return uses24Hours
    ? timeOfDay
    : `${hour % 12 || 12}${timeOfDay.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
};

export const dateText = (at: number, now: number): string =>
  localText(
    at,
    localText(at, 'YYYY') === localText(now, 'YYYY')
      ? 'ddd D MMM'
      : 'ddd D MMM YYYY',
  );

const clockTextAt = (at: number, uses24Hours: boolean): string =>
  clockText(localText(at, 'HH:mm'), uses24Hours);

/** `Tomorrow 07:00` or `Mon 11 Jan 07:00`. */
export const instantText = (
  at: number,
  now: number,
  uses24Hours: boolean,
): string => {
  const day = NEAR_DAYS[localDay(at) - localDay(now)] ?? dateText(at, now);
  return `${day} ${clockTextAt(at, uses24Hours)}`;
};

/** `Daily`, `Mon–Fri` or `Mon, Wed, Sat`. */
const weekdaysText = (weekdays: number[]): string => {
  const days = EVERY_DAY.filter(day => weekdays.includes(day));
  if (days.length === EVERY_DAY.length) {
    return 'Daily';
  }
  const names = days.map(day => DAY_NAMES[day - 1].slice(0, 3));
  const isSpan =
    days.length > 2 && days.every((day, index) => day === days[0] + index);
  return isSpan ? `${names[0]}–${names.at(-1)}` : names.join(', ');
};

export const scheduleText = (
  { mode, startAt, weekdays, timeOfDay }: Schedule,
  now: number,
  uses24Hours: boolean,
): string =>
  mode === 'once' && startAt !== null
    ? `Once, ${dateText(startAt, now)} ${clockTextAt(startAt, uses24Hours)}`
    : `${weekdaysText(weekdays)} ${clockText(timeOfDay, uses24Hours)}`;

export const nextStartsText = (
  starts: number[],
  now: number,
  uses24Hours: boolean,
): string => {
  const [first, ...later] = starts.filter(at => at > now);
  if (first === undefined) {
    return 'No start ahead.';
  }
  const then = later.map(at => instantText(at, now, uses24Hours)).join(' and ');
  const next = `Next start: ${instantText(first, now, uses24Hours)}, ${waitText(first - now)}.`;
  return then ? `${next} Then ${then}.` : next;
};

export const runTimesText = (
  { startedAt, stopsAt }: Run,
  now: number,
  uses24Hours: boolean,
): string => {
  const when = (at: number) =>
    localDay(at) === localDay(now)
      ? clockTextAt(at, uses24Hours)
      : instantText(at, now, uses24Hours);
  return dotted(
    `Started ${when(startedAt)}`,
    stopsAt !== null && `Ends by ${when(stopsAt)}`,
  );
};
