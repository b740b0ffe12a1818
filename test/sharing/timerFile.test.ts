import fc from 'fast-check';
import { TONE_IDS } from '../../src/constants/tones';
import { readTimerFile } from '../../src/core/sharing/readTimerFile';
import { writeTimerFile } from '../../src/core/sharing/writeTimerFile';
import { finishTask } from '../../src/core/tasks/schema';
import { tidyName, timerFrom } from '../../src/core/timers/create';
import { timerSchema } from '../../src/core/timers/schema';
import { fieldErrors, hasErrors } from '../../src/core/validation';
import { aTask, aTimer } from '../support/builders';

const SEEDED = { seed: 2027, numRuns: 300 };
const read = text => readTimerFile(text, 'bell');
const fileOf = timer => writeTimerFile(timer).contents;

const SAMPLE = aTimer(
  '“Tea” & "cake" 🍰',
  [{ durationSec: 30, tasks: [aTask({ type: 'sms', body: 'Ready' })] }],
  { color: '#FF0000' },
);
const CLEAN = fileOf(SAMPLE);

const edited = edit => {
  const file = JSON.parse(CLEAN);
  edit(file, file.intervals[0], file.intervals[0].tasks[0]);
  return JSON.stringify(file);
};

describe('properties', () => {
  const text = maxLength =>
    fc.string({ unit: 'binary', maxLength, size: 'max' });
  const name = maxLength => text(maxLength).map(tidyName);
  const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
  const tone = fc.constantFrom(...TONE_IDS);
  const message = {
    trigger: fc.constantFrom('start', 'end'),
    subject: fc.option(text(200)),
    body: fc.option(text(200)),
  };
  const task = fc.oneof(
    fc.record({
      ...message,
      type: fc.constant('email'),
      recipient: fc.emailAddress(),
    }),
    fc.record({
      ...message,
      type: fc.constantFrom('call', 'sms'),
      recipient: fc.stringMatching(/^[0-9+ -]{3,20}$/),
    }),
  );
  const interval = fc.record({
    name: name(40),
    durationSec: fc.integer({ min: 1, max: 86_399 }),
    color,
    waitForTap: fc.boolean(),
    sound: fc.record({
      startTone: tone,
      endTone: tone,
      warningTone: fc.option(tone),
      warningLeadSec: fc.nat(60),
      countdownBeeps: fc.nat(10),
      vibrate: fc.boolean(),
    }),
    tasks: fc.array(
      task.map(fields => finishTask(aTask(fields))),
      { maxLength: 2 },
    ),
  });
  const withoutIds = value =>
    JSON.parse(
      JSON.stringify(value, (key, field) => (key === 'id' ? undefined : field)),
    );

  test('any timer that the editor accepts survives share and import unchanged', () => {
    const fields = fc.record({
      color,
      repeatCount: fc.integer({ min: 1, max: 99 }),
    });
    fc.assert(
      fc.property(
        name(60),
        fc.array(interval, { minLength: 1, maxLength: 4 }),
        fields,
        (...parts) => {
          const timer = aTimer(...parts);
          fc.pre(!hasErrors(fieldErrors(timerSchema, timer)));
          const { blueprint, warnings } = read(fileOf(timer));
          expect(warnings).toEqual([]);
          expect(withoutIds(timerFrom(blueprint))).toEqual(withoutIds(timer));
        },
      ),
      { ...SEEDED, numRuns: 150 },
    );
  });

  test('any text or JSON value gives a refusal or a valid timer, and never throws', () => {
    const damaged = fc
      .tuple(fc.nat(), fc.oneof(fc.jsonValue(), text(80), fc.double()))
      .map(([choice, value]) =>
        edited((file, first, firstTask) => {
          const places = [
            file,
            file.timer,
            file.intervals,
            first,
            first.sound,
            first.tasks,
            firstTask,
          ].flatMap(holder => Object.keys(holder).map(key => [holder, key]));
          const [holder, key] = places[choice % places.length];
          holder[key] = value;
        }),
      );
    fc.assert(
      fc.property(
        fc.oneof(text(50), fc.json(), damaged, damaged, damaged),
        input => {
          const { refusal, blueprint } = read(input);
          expect(
            refusal ? {} : fieldErrors(timerSchema, timerFrom(blueprint)),
          ).toEqual({});
        },
      ),
      { ...SEEDED, numRuns: 2000 },
    );
  });
});

test('the largest timer fits the file limit', () => {
  const task = aTask({
    type: 'email',
    recipient: 'a@example.com',
    subject: '\u0001'.repeat(200),
    body: '\u0001'.repeat(2000),
  });
  const intervals = Array.from({ length: 200 }, (_, index) => ({
    name: '🎞'.repeat(40),
    durationSec: 1,
    tasks: index < 50 ? [task] : [],
  }));
  const file = fileOf(aTimer('T', intervals));
  expect(Buffer.byteLength(file)).toBeLessThan(1_000_000);
  expect(read(file).blueprint.intervals).toHaveLength(200);
});

test('imported twice, a timer has the same content and fresh ids', () => {
  const copies = [CLEAN, CLEAN].map(file => timerFrom(read(file).blueprint));
  expect(copies.map(fileOf)).toEqual([CLEAN, CLEAN]);
  const ids = [SAMPLE, ...copies].flatMap(({ id, intervals: [first] }) => [
    id,
    first.id,
    first.tasks[0].id,
  ]);
  expect(new Set(ids).size).toBe(9);
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  [
    'another key order',
    JSON.stringify(
      Object.fromEntries(Object.entries(JSON.parse(CLEAN)).reverse()),
    ),
  ],
  [
    'numbers and booleans in quotes',
    CLEAN.replace(/: (\d+|true|false)/g, ': "$1"'),
  ],
  [
    'control characters in a name',
    CLEAN.replace(' & ', '\\t&\\r\\n').replace('🍰', '🍰\\u0000'),
  ],
  ['full-width figures', edited((_, first) => (first.durationSec = '３０'))],
  ['a short colour', edited(file => (file.timer.color = '#f00'))],
  ['capitals', CLEAN.replace('"sms"', '"SMS"').replace('"bell"', '"Bell"')],
  [
    'unknown fields',
    edited((...parts) => parts.forEach(part => (part.extra = { a: 1 }))),
  ],
  [
    'missing optional fields',
    edited(file => {
      file.intervals = [
        {
          durationSec: 30,
          tasks: [{ type: 'sms', recipient: '+1 555 0100', body: 'Ready' }],
        },
      ];
    }),
  ],
  [
    'a number in brackets',
    edited((_, __, task) => (task.recipient = '+1 (555) 0100')),
  ],
])('a file with %s imports as the clean one does', (_, file) => {
  expect(read(file)).toEqual({
    blueprint: read(CLEAN).blueprint,
    warnings: [],
  });
});

test.each([
  [{ durationSec: 0 }, { durationSec: 1 }, 'changed to 0:01'],
  [{ durationSec: 1e6 }, { durationSec: 86_399 }, 'changed to 23:59:59'],
  [
    { sound: { endTone: 'kazoo' } },
    { sound: { endTone: 'bell' } },
    '"endTone" has an unknown value',
  ],
  [
    { tasks: [{ type: 'email', recipient: 'abc' }] },
    { tasks: [] },
    'task 1 was left out',
  ],
  [{ name: 'n'.repeat(41) }, { name: 'n'.repeat(40) }, 'shortened to 40'],
])('%j is mended with a warning', (given, kept, warning) => {
  const { blueprint, warnings } = read(
    edited((_, first) => Object.assign(first, given)),
  );
  expect(blueprint.intervals[0]).toMatchObject(kept);
  expect(warnings).toEqual([expect.stringContaining(warning)]);
});

test.each([
  ['foreign JSON', '{"name":"x"}', '"format"'],
  ['a cut-off file', CLEAN.slice(0, 200), 'cut off'],
  ['an empty file', ' ', 'empty'],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), '"format"'],
  ['version 2', edited(file => (file.version = 2)), 'version 2'],
  [
    'no duration',
    edited((_, first) => (first.durationSec = '1:30')),
    'Interval 1 needs "durationSec"',
  ],
  [
    '201 intervals',
    edited(file => (file.intervals = Array(201).fill({ durationSec: 1 }))),
    '200 intervals',
  ],
  [
    '51 tasks',
    edited((file, first) => (file.intervals = Array(51).fill(first))),
    '50 tasks',
  ],
  [
    'a long body',
    edited((_, __, task) => (task.body = 'b'.repeat(2001))),
    '2,000 characters',
  ],
  ['over 1 MB', CLEAN + ' '.repeat(1024 * 1024), '1 MB'],
])('%s is refused with its cause', (_, file, cause) => {
  expect(read(file)).toEqual({ refusal: expect.stringContaining(cause) });
});

test.each([
  ['../a/b', 'a-b'],
  ['C:\\x?#%.', 'C-x'],
  ['Чай № 2', 'Чай-2'],
  ['🍵', 'timer'],
])('a timer named %j is shared as %s.itimer.json', (name, stem) => {
  expect(writeTimerFile({ ...SAMPLE, name }).fileName).toBe(
    `${stem}.itimer.json`,
  );
});
