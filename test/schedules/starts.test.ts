import { runMissedNow } from '../../src/redux/thunks/runs';
import { switchSchedule } from '../../src/redux/thunks/timers';
import { aTimer, daily } from '../support/builders';
import { iso, PLATFORMS, World } from '../support/World';

describe.each(PLATFORMS)('on %s', platform => {
  let world;
  beforeEach(async () => {
    world = await World.open({ platform });
  });
  const started = () =>
    world.ledger.runs.map(({ startedAt }) => iso(startedAt));
  const missed = () =>
    world.ledger.missed.map(({ at, reason }) => `${iso(at)} ${reason}`);

  test.each([
    ['a press', 'close', () => world.press(world.startRings[0])],
    ['a launch', 'close', () => world.open()],
    ['a return to the foreground', 'lock', () => world.open()],
    ['the time arriving in the open app', 'open', () => {}],
  ])(
    '%s gives one run, started at the scheduled instant',
    async (_, leave, comeBack) => {
      await world.save(aTimer('T', [60, 600], daily('11:00')));
      await world[leave]();
      await world.waitUntil('2027-01-07T11:03Z');
      await comeBack();
      expect([started(), world.position]).toEqual([
        ['2027-01-07T11:00Z'],
        [2, '8:00'],
      ]);
      await world.reopenAt();
      expect([started(), missed()]).toEqual([['2027-01-07T11:00Z'], []]);
      const heard =
        world.startRings.length +
        world.tones.filter(([at]) => at === 3600).length;
      expect(heard).toBe(1);
    },
  );

  test('a run that ended unseen is one missed entry, which its press reveals', async () => {
    const timer = await world.save(aTimer('T', [60], daily('11:00')));
    await world.close();
    await world.waitUntil('2027-01-07T12:00Z');
    await world.press(world.startRings[0]);
    expect(world.state.shell.revealId).toBe(world.ledger.missed[0].id);
    await world.reopenAt();
    expect([started(), missed()]).toEqual([[], ['2027-01-07T11:00Z away']]);
    await world.act(runMissedNow(timer.id));
    expect([started(), missed()]).toEqual([['2027-01-07T12:00Z'], []]);
  });

  test('a once schedule rings and starts once', async () => {
    await world.save(
      aTimer('T', [600], {
        schedule: { mode: 'once', startAt: Date.parse('2027-03-01T09:00Z') },
      }),
    );
    await world.reopenAt('2027-03-01T09:01Z');
    expect(started()).toEqual(['2027-03-01T09:00Z']);
    await world.reopenAt('2027-03-09T09:01Z');
    expect([
      started(),
      missed(),
      world.startRings.length,
      world.pending,
    ]).toEqual([[], [], 1, []]);
  });

  test('a stopped run does not come back', async () => {
    await world.save(aTimer('T', [600], daily('11:00')));
    await world.waitUntil('2027-01-07T11:01Z');
    await world.tap('stop');
    await world.reopenAt('2027-01-07T11:02Z');
    expect([started(), missed()]).toEqual([[], []]);
  });

  test('saving or re-enabling makes up no earlier start, and off keeps the settings', async () => {
    const timer = await world.save(aTimer('T', [7200], daily('09:30')));
    await world.act(switchSchedule(timer, false));
    expect(world.pending).toEqual([]);
    await world.reopenAt('2027-01-10T10:00Z');
    await world.act(switchSchedule(world.timers[0], true));
    expect([started(), missed(), iso(world.pending[0].at)]).toEqual([
      [],
      [],
      '2027-01-11T09:30Z',
    ]);
  });

  test('Friday 22:00 with an end at 06:00 stops a 10 h timer on Saturday, and says so', async () => {
    await world.save(
      aTimer(
        'T',
        [36_000],
        daily('22:00', { weekdays: [5], endTime: '06:00' }),
      ),
    );
    await world.reopenAt('2027-01-09T05:59Z');
    expect(world.run.state).toBe('running');
    await world.reopenAt('2027-01-09T06:00Z');
    expect(world.run.state).toBe('stopped');
    await world.reopenAt('2027-01-12T00:00Z');
    expect(world.rings.map(({ alert }) => alert.body)).toEqual([
      'Started: Interval 1, 10:00:00',
      'Stopped at its end time',
    ]);
  });

  test('the end time stops a paused scheduled run, and leaves a manual one alone', async () => {
    await world.start(
      aTimer('T', [36_000], daily('11:00', { endTime: '11:30' })),
    );
    await world.waitUntil('2027-01-07T11:10Z');
    await world.tap('pause', world.ledger.runs[1]);
    await world.waitUntil('2027-01-07T11:30Z');
    expect(world.ledger.runs.map(({ state }) => state)).toEqual([
      'running',
      'stopped',
    ]);
  });

  test('a reconstructed run halts at its first wait, and is replaced if nobody answers', async () => {
    const waiting = { durationSec: 60, waitForTap: true };
    await world.save(aTimer('T', [60, waiting, waiting], daily('11:00')));
    await world.reopenAt('2027-01-07T20:00Z');
    expect([world.run.state, world.position]).toEqual(['waiting', [2, '0:00']]);
    await world.reopenAt('2027-01-09T12:00Z');
    expect(started()).toEqual(['2027-01-09T11:00Z']);
    expect(missed()).toEqual([
      '2027-01-07T11:00Z unanswered',
      '2027-01-08T11:00Z unanswered',
    ]);
    await world.tap('continue');
    await world.reopenAt('2027-01-10T12:00Z');
    expect(started()).toEqual(['2027-01-09T11:00Z', '2027-01-10T11:00Z']);
  });

  test.each(['open', 'close'])(
    'a start that finds 20 runs is missed and still notifies (%s)',
    async leave => {
      await world.start(aTimer('Long', [7200]), 20);
      await world.save(aTimer('T', [60], daily('11:00')));
      await world[leave]();
      await world.waitUntil('2027-01-07T11:30Z');
      expect(world.ringSeconds).toEqual([3600]);
      await world.reopenAt('2027-01-07T15:00Z');
      expect(missed()).toEqual(['2027-01-07T11:00Z tooManyRuns']);
    },
  );

  test('a year away keeps the latest 200 missed entries', async () => {
    await world.save(aTimer('T', [60], daily('11:00')));
    await world.onPhone('forceStop');
    await world.reopenAt('2028-01-07T12:00Z');
    expect([missed().length, missed().at(-1)]).toEqual([
      200,
      '2028-01-07T11:00Z away',
    ]);
  });

  test('a wrong clock, since corrected, does not silence the schedule', async () => {
    world.clock.setTo(Date.parse('2030-01-01T10:00Z'));
    await world.save(aTimer('T', [60], daily('11:00')));
    await world.reopenAt('2030-01-01T12:00Z');
    world.clock.setTo(world.startedAt);
    await world.reopenAt();
    await world.reopenAt('2027-01-07T11:00:30Z');
    expect(started()).toEqual(['2027-01-07T11:00Z']);
    expect(iso(world.startRings.at(-1).at)).toBe('2027-01-07T11:00Z');
  });

  describe('travel', () => {
    const setInBerlin = async now => {
      setTimeZone('Europe/Berlin');
      world = await World.open({ platform, now });
      await world.save(aTimer('T', [60], daily('07:00')));
    };
    const flyTo = async zone => {
      await world.close();
      setTimeZone(zone);
      await world.onPhone('clockChanged');
    };
    const rung = () => world.startRings.map(({ at }) => iso(at));

    test.each([true, false])(
      '07:00 follows the phone to London (app opened: %s)',
      async isOpened => {
        await setInBerlin('2027-06-01T11:00Z');
        await flyTo('Europe/London');
        await (isOpened && world.open());
        await world.reopenAt('2027-06-02T12:00Z');
        expect(rung()).toEqual(['2027-06-02T06:00Z']);
      },
    );

    test('it does so even while the engine still holds the old zone', async () => {
      await setInBerlin('2027-06-01T11:00Z');
      await world.lock();
      world.clock.zone = 'Europe/London';
      await world.open();
      expect(world.pendingStarts.map(({ at }) => iso(at))).toEqual([
        '2027-06-02T06:00Z',
      ]);
    });

    test('flying west starts no day twice', async () => {
      await setInBerlin('2027-06-01T04:00Z');
      await world.reopenAt('2027-06-01T05:30Z');
      await flyTo('America/New_York');
      await world.open();
      await world.reopenAt('2027-06-02T12:00Z');
      expect(rung()).toEqual(['2027-06-01T05:00Z', '2027-06-02T11:00Z']);
      expect(missed()).toHaveLength(2);
    });

    test('flying east past the time still accounts for that day', async () => {
      await setInBerlin('2027-05-31T12:00Z');
      await world.reopenAt('2027-06-01T04:30Z');
      await flyTo('Europe/Athens');
      await world.open();
      expect(missed()).toEqual(['2027-06-01T04:00Z away']);
    });
  });
});
