import { saveTimer } from '../../src/redux/thunks/timers';
import { aTimer, daily } from '../support/builders';
import { World } from '../support/World';
import version1 from './version-1.json';

const kinds = keys => [...keys].map(key => key.split(':')[0]);

test('data stored by version 1 opens whole', async () => {
  const stored = Object.fromEntries(
    Object.entries(version1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  const world = await World.open({ stored, now: '2027-01-08T12:01Z' });
  const { runs, missed, dueTasks, presses } = world.ledger;

  expect(world.state.shell.setAsideCount).toBe(0);
  expect(world.timers).toHaveLength(3);
  for (const timer of world.timers) {
    const { schedule, ...fields } = version1[`timer:${timer.id}`].data;
    expect(timer).toMatchObject({
      ...fields,
      schedule: { ...schedule, notificationIds: expect.any(Array) },
    });
  }
  expect(runs.map(({ timer, state }) => `${timer.name} ${state}`)).toEqual([
    'Eggs 🥚 waiting',
    'Workout paused',
    'Workout running',
  ]);
  expect(runs[1].pausedRemainingSec).toBe(29.75);
  expect(missed).toMatchObject([
    { timer: { name: 'Call home' }, reason: 'away' },
    { reason: 'away' },
  ]);
  expect([dueTasks.length, presses.length]).toEqual([1, 1]);
  expect(world.state.preferences.values).toMatchObject({
    defaultTone: 'gong',
    keepAwake: false,
  });
  // Monday's start was skipped.
  expect(new Date(world.pendingStarts[0].at).toISOString()).toBe(
    '2027-01-12T11:00:00.000Z',
  );
});

test("a run's copy is written once, before the list names it, and removed afterwards", async () => {
  const world = await World.open();
  await world.start(aTimer('T', [5, 5]), 2);
  await world.wait(20);
  expect(
    kinds(world.writes)
      .filter(kind => kind !== 'preferences')
      .join(),
  ).toMatch(/^timer,copy(,runs)+$/);
  expect(kinds(world.stored.keys())).not.toContain('copy');
});

test.each([
  ['timer', '{"version":1,"data":{"na'],
  ['timer', '{"version":2,"data":{}}'],
  ['runs', '{"version":1,"data":{"runs":7}}'],
  ['copy', 'null'],
  ['preferences', ''],
])(
  'an unreadable %s (%j) is set aside whole and reported, and the rest works',
  async (kind, text) => {
    const world = await World.open();
    await world.start(aTimer('First', [60]));
    await world.save(aTimer('Second', [60]));
    await world.close();
    world.stored.set(
      [...world.stored.keys()].find(key => key.startsWith(kind)),
      text,
    );
    await world.open();
    await world.start(aTimer('Third', [60]));
    await world.reopenAt();

    expect(world.timers.map(({ name }) => name)).toEqual([
      ...(kind === 'timer' ? [] : ['First']),
      'Second',
      'Third',
    ]);
    expect(world.ledger.runs.at(-1).timer.name).toBe('Third');
    expect(
      [...world.stored]
        .filter(([key]) => key.startsWith('unreadable:'))
        .map(([, kept]) => kept),
    ).toEqual([text]);
    expect(world.state.shell.setAsideCount).toBe(1);
  },
);

test('a failed read is not taken for an empty store', async () => {
  const world = await World.open();
  await world.start(aTimer('T', [60], daily('11:00')));
  const before = [world.pending, new Map(world.stored)];
  world.failCalls('getMany');
  await world.reopenAt();
  expect(world.state.shell.storage).toBe('failed');
  expect([world.pending, world.stored]).toEqual(before);
  world.failCalls();
  await world.runtime.retry();
  expect([world.state.shell.storage, world.position]).toEqual([
    'ready',
    [1, '1:00'],
  ]);
});

test('when writes fail, a timer is not saved, a run carries on, and both are reported', async () => {
  const world = await World.open();
  await world.start(aTimer('T', [60]));
  world.failCalls('setItem');
  expect(await world.act(saveTimer(aTimer('New', [5])))).toBe(false);
  await world.tap('pause');
  expect([
    world.timers.length,
    world.run.state,
    world.pending,
    world.state.facts.saveFailed,
  ]).toEqual([1, 'paused', [], true]);
  world.failCalls();
  await world.runtime.retry();
  await world.reopenAt();
  expect([world.run.state, world.state.facts.saveFailed]).toEqual([
    'paused',
    false,
  ]);
});
