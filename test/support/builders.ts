import {
  blankInterval,
  blankTask,
  blankTimer,
} from '../../src/core/timers/create';

export const aTask = (fields = {}) => ({
  ...blankTask(),
  recipient: '+1 555 0100',
  ...fields,
});

/** Each interval is a number of seconds, or fields to lay over a plain one. */
export const aTimer = (name, intervals, { schedule, ...fields } = {}) => {
  const blank = blankTimer();
  return {
    ...blank,
    name,
    intervals: intervals.map((given, index) => {
      const plain = blankInterval(index, 'bell');
      const own = typeof given === 'number' ? { durationSec: given } : given;
      return { ...plain, ...own, sound: { ...plain.sound, ...own.sound } };
    }),
    schedule: { ...blank.schedule, ...schedule },
    ...fields,
  };
};

export const WEEKDAYS = [1, 2, 3, 4, 5];

export const daily = (timeOfDay, fields = {}) => ({
  schedule: { mode: 'daily', timeOfDay, ...fields },
});

/** Timers as storage holds them, saved in the given order just before `at`. */
export const asStored = (timers, at) =>
  Object.fromEntries(
    timers.map((timer, index) => {
      const createdAt = at - timers.length + index;
      const data = {
        ...timer,
        createdAt,
        updatedAt: createdAt,
        schedule: { ...timer.schedule, armedAt: createdAt },
      };
      return [`timer:${timer.id}`, JSON.stringify({ version: 1, data })];
    }),
  );
