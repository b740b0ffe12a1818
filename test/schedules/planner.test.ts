import { DAY } from '../../src/constants/time';
import { listUpcoming } from '../../src/core/schedules/upcoming';
import { deleteTimer, skipStart } from '../../src/redux/thunks/timers';
import { aTimer, daily, WEEKDAYS } from '../support/builders';
import { iso, PLATFORMS, World } from '../support/World';

describe.each(PLATFORMS)('on %s', platform => {
  const budget = { ios: 64, android: 50 }[platform];
  const warned = { warningTone: 'pulse', warningLeadSec: 5 };
  let world;
  beforeEach(async () => {
    world = await World.open({ platform, wakes: () => false });
  });
  afterEach(() =>
    expect(world.phone.centre.mostPending).toBeLessThanOrEqual(budget),
  );

  test('every boundary rings with JavaScript frozen right after the start', async () => {
    await world.start(
      aTimer('T', [30, { durationSec: 30, sound: { endTone: 'gong' } }], {
        repeatCount: 3,
      }),
    );
    await world.close();
    await world.wait(600);
    expect(world.ringSeconds).toEqual([30, 60, 90, 120, 150, 180]);
    expect(world.rings.map(({ alert }) => alert.tone).join()).toBe(
      'bell,gong,bell,gong,bell,gong',
    );
  });

  test('each control leaves exactly the right set pending', async () => {
    await world.start(
      aTimer('T', [
        { durationSec: 30, sound: warned },
        { durationSec: 20, waitForTap: true },
        40,
      ]),
    );
    expect(world.pendingSeconds).toEqual([25, 30, 50]);
    for (const [seconds, control, pending] of [
      [10, 'pause', []],
      [0, 'resume', [25, 30, 50]],
      [5, 'skip', [35]],
      [45, 'continue', [100]],
      [1, 'stop', []],
    ]) {
      await world.wait(seconds);
      await world.tap(control);
      expect([control, world.pendingSeconds]).toEqual([control, pending]);
    }
  });

  test.each([
    ['stays open', []],
    ['leaves in the last second', [[9.5, 'lock']]],
    [
      'returns in the last second',
      [
        [1, 'lock'],
        [8.5, 'open'],
      ],
    ],
    [
      'returns a moment after',
      [
        [1, 'lock'],
        [9.1, 'open'],
      ],
    ],
    ['leaves a moment after', [[10.1, 'lock']]],
    [
      'returns long after',
      [
        [1, 'lock'],
        [14, 'open'],
      ],
    ],
  ])('a cue is heard once when the user %s', async (_, moves) => {
    await world.wait(0.25);
    await world.start(aTimer('T', [10]));
    for (const [seconds, move] of moves) {
      await world.wait(seconds);
      await world[move]();
    }
    await world.wait(30);
    expect(
      world.rings.length +
        world.tones.filter(([, tone]) => tone === 'bell').length,
    ).toBe(1);
  });

  test('all seven days take one daily repeat, fewer take one weekly each, and their ids are saved', async () => {
    const timer = await world.save(aTimer('T', [60], daily('07:00')));
    expect(world.pendingStarts.map(({ repeat }) => repeat)).toEqual(['daily']);

    await world.save(
      aTimer('Renamed', [60], {
        id: timer.id,
        ...daily('08:00', { weekdays: [1, 5] }),
      }),
    );
    await world.reopenAt();
    expect(
      world.pendingStarts.map(({ at, repeat }) => `${iso(at)} ${repeat}`),
    ).toEqual(['2027-01-08T08:00Z weekly', '2027-01-11T08:00Z weekly']);
    expect(new Set(world.pending.map(({ title }) => title))).toEqual(
      new Set(['Renamed']),
    );
    const stored = JSON.parse(world.stored.get(`timer:${timer.id}`)).data;
    expect(stored.schedule.notificationIds).toEqual(
      world.pendingStarts.map(({ id }) => id).sort(),
    );

    await world.act(deleteTimer(timer.id));
    expect(world.pending).toEqual([]);
  });

  test("a scheduled run's warning and boundaries ring though the app never opens", async () => {
    await world.save(
      aTimer('T', [{ durationSec: 60, sound: warned }, 30], daily('11:00')),
    );
    await world.close();
    await world.wait(7200);
    expect(world.ringSeconds).toEqual([3600, 3655, 3660, 3690]);
  });

  test('skipping today: nothing today, no missed entry, and every later day rings', async () => {
    const timer = await world.save(aTimer('T', [60], daily('17:00')));
    const [{ next }] = listUpcoming(
      world.timers,
      world.ledger.marks,
      world.clock.time,
    );
    for (const [isSkipped, first] of [
      [true, '08'],
      [false, '07'],
      [true, '08'],
    ]) {
      await world.act(skipStart(timer, next, isSkipped));
      expect(iso(world.pending[0].at)).toBe(`2027-01-${first}T17:00Z`);
    }
    await world.reopenAt('2027-02-06T18:00Z');
    const everyLaterDay = Array.from(
      { length: 30 },
      (_, day) => next.at + (day + 1) * DAY,
    );
    expect(world.startRings.map(({ at }) => at)).toEqual(everyLaterDay);
    expect(world.ledger.missed.map(({ at }) => at)).toEqual(everyLaterDay);
    expect(world.pendingStarts.map(({ repeat }) => repeat)).toEqual(['daily']);
  });

  test('a long workout loses its warnings first, asks to be opened, and is topped up', async () => {
    await world.start(
      aTimer('T', [{ durationSec: 30, sound: warned }], { repeatCount: 99 }),
    );
    expect(world.pendingSeconds).toEqual(
      Array.from({ length: budget }, (_, index) => 30 * (index + 1)),
    );
    expect(
      world.pending.filter(({ body }) => body.includes('Open Stagebell')),
    ).toEqual([world.pending.at(-1)]);
    await world.reopenAt('2027-01-07T10:40Z');
    expect(world.pending).toHaveLength(2 * 19);
    expect(world.pending.at(-1).body).toBe('Finished');
  });

  test('with 20 runs and 15 weekday schedules, every next start and next boundary is pending', async () => {
    const nextStarts = [];
    for (let index = 0; index < 15; index++) {
      const { id } = await world.save(
        aTimer('S', [60], daily(`07:${10 + index}`, { weekdays: WEEKDAYS })),
      );
      nextStarts.push({
        timerId: id,
        kind: 'start',
        at: Date.parse(`2027-01-08T07:${10 + index}Z`),
      });
    }
    await world.start(aTimer('Busy', [5], { repeatCount: 99 }));
    await world.start(aTimer('Slow', [80_000, 60]), 19);
    const nextBoundaries = world.ledger.runs.map(run => ({
      run: run.id,
      at: run.intervalEndsAt,
    }));
    expect(nextBoundaries).toHaveLength(20);
    for (const wanted of [...nextStarts, ...nextBoundaries]) {
      expect(world.pending).toContainEqual(expect.objectContaining(wanted));
    }
  });

  test('starts leave ten slots free, and the last of each schedule asks to open the app', async () => {
    for (let index = 0; index < 15; index++) {
      await world.save(
        aTimer('S', [60], daily('07:00', { weekdays: WEEKDAYS })),
      );
    }
    expect(world.pendingStarts).toHaveLength(budget - 10);
    expect(
      world.pendingStarts.filter(({ lastArmed }) => lastArmed),
    ).toHaveLength(15);
  });

  test('with notifications off the schedule is saved and still runs; allowing them arms it', async () => {
    await world.onPhone('changeSettings', { permission: 'denied' });
    await world.save(aTimer('T', [600], daily('11:00')));
    await world.reopenAt('2027-01-07T11:01Z');
    expect([world.state.facts.obstacles, world.rings, world.position]).toEqual([
      ['permission'],
      [],
      [1, '9:00'],
    ]);
    await world.onPhone('changeSettings', { permission: 'granted' });
    expect(world.state.facts.obstacles).toEqual([]);
    expect(world.pending.slice(0, 2).map(({ at }) => iso(at))).toEqual([
      '2027-01-07T11:10Z',
      '2027-01-08T11:00Z',
    ]);
  });

  test('what was stopped while notifications were off is cleared when they return', async () => {
    await world.start(aTimer('T', [600]));
    await world.onPhone('changeSettings', { permission: 'denied' });
    await world.tap('stop');
    await world.onPhone('changeSettings', { permission: 'granted' });
    expect(world.pending).toEqual([]);
  });

  test('the first run asks for permission without waiting for the answer', async () => {
    await world.onPhone('changeSettings', { permission: 'unasked' });
    let answer;
    const answered = new Promise(resolve => (answer = resolve));
    world.intercept = (name, call) =>
      name === 'requestPermission' ? answered.then(call) : call();
    await world.start(aTimer('T', [60]));
    await world.wait(5);
    expect([world.position, world.pending]).toEqual([[1, '0:55'], []]);
    answer();
    await world.wait(0);
    expect(world.pendingSeconds).toEqual([60]);
  });

  test('if one create fails, the rest are armed and the user is told', async () => {
    let creates = 0;
    world.intercept = (name, call) =>
      name === 'schedule' && creates++ % 3 === 1
        ? Promise.reject(new Error('No'))
        : call();
    await world.start(aTimer('T', [10, 10, 10]));
    expect([world.pendingSeconds, world.state.facts.armFailed]).toEqual([
      [10, 30],
      true,
    ]);
    world.failCalls();
    await world.runtime.retry();
    expect([world.pendingSeconds, world.state.facts.armFailed]).toEqual([
      [10, 20, 30],
      false,
    ]);
  });

  test('a launch re-arms what a force stop cleared', async () => {
    await world.save(aTimer('T', [60], daily('11:00')));
    await world.onPhone('forceStop');
    await world.open();
    await world.reopenAt('2027-01-07T12:00Z');
    expect(world.ringSeconds).toEqual([3600, 3660]);
  });

  test('running the routine again changes nothing', async () => {
    await world.start(
      aTimer('T', [60, 60], daily('11:00', { weekdays: WEEKDAYS })),
    );
    const calls = [];
    world.intercept = (name, call) => calls.push(name) && call();
    await world.runtime.retry();
    expect(calls).toEqual(['obstacles', 'pending']);
  });
});

test.each([[[]], [['exactAlarms']]])(
  'an Android wake-up spares alerts still on their way (%j)',
  async hindrances => {
    const world = await World.open({ platform: 'android' });
    await world.onPhone('changeSettings', { hindrances });
    for (const time of ['11:00', '11:00', '11:02']) {
      await world.save(aTimer('T', [60], daily(time)));
    }
    await world.reopenAt('2027-01-08T12:00Z');
    expect([world.startRings.length, world.rings.length]).toEqual([6, 12]);
  },
);
