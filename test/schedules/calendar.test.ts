import { EVERY_DAY } from '../../src/constants/time';
import {
  nextDailyStart,
  stopTimeFor,
} from '../../src/core/schedules/occurrences';
import { followZone } from '../../src/core/schedules/zone';
import { waitText } from '../../src/core/wording/durations';
import { scheduleText } from '../../src/core/wording/schedules';
import { WEEKDAYS } from '../support/builders';
import { referenceStarts } from '../support/reference';
import { iso } from '../support/World';

afterEach(() => followZone(null));

test.each([
  ['UTC', '06:10', WEEKDAYS, '2027-01-08T06:11Z', ['2027-01-11T06:10Z']],
  [
    'Europe/London',
    '09:00',
    EVERY_DAY,
    '2027-10-30T00:00Z',
    ['2027-10-30T08:00Z', '2027-10-31T09:00Z'],
  ],
  [
    'Europe/Berlin',
    '08:30',
    EVERY_DAY,
    '2027-03-27T22:00Z',
    ['2027-03-28T06:30Z'],
  ],
  [
    'America/New_York',
    '02:30',
    EVERY_DAY,
    '2025-03-09T06:00Z',
    ['2025-03-09T07:30Z'],
  ],
  [
    'America/New_York',
    '01:30',
    EVERY_DAY,
    '2025-11-02T04:00Z',
    ['2025-11-02T05:30Z', '2025-11-03T06:30Z'],
  ],
  [
    'Pacific/Apia',
    '07:00',
    EVERY_DAY,
    '2011-12-29T18:00Z',
    ['2011-12-30T17:00Z', '2011-12-31T17:00Z'],
  ],
])('%s at %s', (zone, timeOfDay, weekdays, now, expected) => {
  setTimeZone(zone);
  let at = Date.parse(now);
  expect(
    expected.map(() => iso((at = nextDailyStart({ timeOfDay, weekdays }, at)))),
  ).toEqual(expected);
});

// Each zone is tried at the times that its own clock changes skip or repeat.
test.each([
  ['Europe/London', ['01:00', '01:59']],
  ['Europe/Berlin', ['02:30', '03:00']],
  ['America/New_York', ['01:30', '02:30']],
  ['America/St_Johns', ['01:30', '02:00']],
  ['America/Santiago', ['00:00', '23:30']],
  ['America/Havana', ['00:30']],
  ['America/Nuuk', ['23:30']],
  ['Africa/Casablanca', ['02:30']],
  ['Africa/Cairo', ['00:15', '23:59']],
  ['Antarctica/Troll', ['02:00']],
  ['Asia/Kathmandu', ['00:00']],
  ['Australia/Lord_Howe', ['01:45', '02:15']],
  ['Pacific/Chatham', ['03:00']],
  ['Pacific/Kiritimati', ['00:00']],
  ['Pacific/Pago_Pago', ['23:59']],
])('agrees with Temporal on every day of a year in %s', (zone, times) => {
  const rules = [
    ...times.map(timeOfDay => ({ timeOfDay, weekdays: EVERY_DAY })),
    { timeOfDay: times[0], weekdays: [6] },
    { timeOfDay: '07:00', weekdays: [1, 7] },
  ];
  for (const rule of rules) {
    const starts = referenceStarts(
      rule,
      zone,
      Date.UTC(2026, 11, 25),
      Date.UTC(2028, 0, 8),
    );
    const following = starts.slice(1);
    const check = () => {
      expect(starts.slice(0, -1).map(at => nextDailyStart(rule, at))).toEqual(
        following,
      );
      expect(following.map(at => nextDailyStart(rule, at - 1))).toEqual(
        following,
      );
    };
    setTimeZone(zone);
    followZone(null);
    check();
    setTimeZone('UTC');
    followZone(zone);
    check();
  }
});

test('no weekday means no start', () => {
  expect(nextDailyStart({ timeOfDay: '07:00', weekdays: [] }, 0)).toBe(
    Infinity,
  );
});

test.each([
  ['Europe/Berlin', '09:00', '17:00', '2027-01-08T08:00Z', '2027-01-08T16:00Z'],
  ['Europe/Berlin', '22:00', '06:00', '2027-03-27T21:00Z', '2027-03-28T04:00Z'],
  ['Europe/Berlin', '02:30', '03:00', '2027-03-28T01:30Z', '2027-03-28T02:00Z'],
  ['America/Nuuk', '23:30', '06:00', '2027-03-28T01:30Z', '2027-03-28T07:00Z'],
])('in %s a run from %s ends at %s', (zone, timeOfDay, endTime, start, end) => {
  setTimeZone(zone);
  expect(
    iso(stopTimeFor({ mode: 'daily', timeOfDay, endTime }, Date.parse(start))),
  ).toBe(end);
});

test('the wait is real time, across a clock change too', () => {
  expect(
    waitText(Date.parse('2027-03-28T06:30Z') - Date.parse('2027-03-27T22:00Z')),
  ).toBe('in 8 h 30 min');
  expect([1, 3_600_000, 93_600_000].map(waitText)).toEqual([
    'in 1 min',
    'in 1 h',
    'in 1 d 2 h',
  ]);
});

test.each([
  [WEEKDAYS, '07:00', true, 'Mon–Fri 07:00'],
  [WEEKDAYS, '07:00', false, 'Mon–Fri 7:00 AM'],
  [EVERY_DAY, '00:05', false, 'Daily 12:05 AM'],
  [[7, 6], '12:00', false, 'Sat, Sun 12:00 PM'],
])('badge for %j at %s', (weekdays, timeOfDay, uses24Hours, text) => {
  expect(
    scheduleText({ mode: 'daily', weekdays, timeOfDay }, 0, uses24Hours),
  ).toBe(text);
});
