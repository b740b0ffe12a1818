import { DAY } from '../../src/constants/time';
import { aTimer, daily, WEEKDAYS } from '../support/builders';
import { seeded } from '../support/random';
import { referenceStarts } from '../support/reference';
import { iso, PLATFORMS, World } from '../support/World';

const ZONE = 'Europe/Berlin';
const CHANGES = [
  Date.parse('2027-03-28T01:00Z'),
  Date.parse('2027-10-31T01:00Z'),
];
const LEAVING_TIMES = CHANGES.flatMap(change =>
  [1, 5, 12, 26].map(days => iso(change - days * DAY)),
);

const expectEveryStartOnTime = async (options, times) => {
  setTimeZone(ZONE);
  const world = await World.open(options);
  const end = world.startedAt + 30 * DAY;
  const expected = [];
  for (const time of times) {
    const { id, schedule } = await world.save(
      aTimer('T', [60], daily(time, { weekdays: WEEKDAYS })),
    );
    expected.push(
      ...referenceStarts(schedule, ZONE, world.startedAt, end).map(
        at => `${iso(at)} ${id}`,
      ),
    );
  }
  await world.close();
  await world.clock.runUntil(end);
  expect(expected.length).toBeGreaterThanOrEqual(20 * times.length);
  expect(
    world.startRings
      .map(({ at, alert }) => `${iso(at)} ${alert.timerId}`)
      .sort(),
  ).toEqual(expected.sort());
};

describe.each(PLATFORMS)(
  '30 days unopened across a clock change, on %s',
  platform => {
    test.each(LEAVING_TIMES)(
      'five Mon–Fri schedules, with even odds of each wake-up, from %s',
      async now => {
        const random = seeded(LEAVING_TIMES.indexOf(now) + 1);
        const options = { platform, now, wakes: () => random.chance(0.5) };
        await expectEveryStartOnTime(options, [
          '06:30',
          '07:00',
          '12:15',
          '18:00',
          '22:45',
        ]);
        await expectEveryStartOnTime(options, Array(5).fill('07:00'));
      },
    );

    test.each(LEAVING_TIMES)(
      'one Mon–Fri schedule, with no wake-up at all, from %s',
      now =>
        expectEveryStartOnTime({ platform, now, wakes: () => false }, [
          '07:00',
        ]),
    );
  },
);

test('a repeat that is about to ring is not doubled by its own bridge', async () => {
  setTimeZone(ZONE);
  // Each morning only the first of two simultaneous starts wakes the app.
  const wakes = () =>
    world.startRings.filter(({ at }) => at === world.clock.time).length === 1;
  const world = await World.open({
    platform: 'android',
    now: '2027-03-18T12:00Z',
    wakes,
  });
  await world.save(aTimer('A', [60], { repeatCount: 9, ...daily('07:00') }));
  await world.save(aTimer('B', [60], { repeatCount: 9, ...daily('07:00') }));
  await world.reopenAt('2027-03-27T12:00Z');
  expect(world.startRings).toHaveLength(2 * 9);
});
