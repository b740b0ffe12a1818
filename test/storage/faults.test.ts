import { listUpcoming } from '../../src/core/schedules/upcoming';
import { sendControl, startRun } from '../../src/redux/thunks/runs';
import {
  deleteTimer,
  saveTimer,
  skipStart,
} from '../../src/redux/thunks/timers';
import { aTask, aTimer, daily } from '../support/builders';
import { iso, PLATFORMS, World } from '../support/World';

const ONCE = {
  schedule: { mode: 'once', startAt: Date.parse('2027-01-07T10:02Z') },
};
const eggs = aTimer('Eggs', [
  { durationSec: 20, waitForTap: true },
  { durationSec: 900, tasks: [aTask()] },
]);
const reminder = aTimer(
  'Call',
  [{ durationSec: 900, tasks: [aTask({ trigger: 'start' })] }],
  ONCE,
);
const doomed = aTimer('Doomed', [600]);
const weekly = aTimer('Weekly', [900], daily('10:05', { weekdays: [4] }));

/** Goes through a busy few minutes, and stops where the app is killed. Returns what it was promised. */
const busyScenario = async (world, isKilled) => {
  const promised = new Map();
  const dispatch = thunk => world.runtime.store.dispatch(thunk);
  const saved = ({ id }) => world.timers.find(timer => timer.id === id);
  const save = timer => () => {
    promised.get(timer.id)?.push(timer.name);
    dispatch(saveTimer(timer)).then(
      succeeded => succeeded && promised.set(timer.id, [timer.name]),
    );
  };
  const start = timer => () => saved(timer) && dispatch(startRun(saved(timer)));
  const tap = control => () =>
    world.run && dispatch(sendControl(world.run.id, control));
  const skipNext = () => {
    const [upcoming] = listUpcoming(
      world.timers,
      world.ledger.marks,
      world.clock.time,
    );
    return upcoming && dispatch(skipStart(upcoming.timer, upcoming.next, true));
  };

  for (const [step, seconds] of [
    [save(eggs), 0],
    [save(reminder), 0],
    [save(doomed), 0],
    [start(eggs), 5],
    [start(doomed), 0],
    [tap('pause'), 5],
    [tap('resume'), 30],
    [tap('continue'), 0],
    [save({ ...eggs, name: 'Hard eggs' }), 0],
    [() => promised.delete(doomed.id) && dispatch(deleteTimer(doomed.id)), 20],
    [() => world.phone.lock(), 90],
    [() => world.startRings.forEach(ring => world.phone.press(ring)), 0],
    [() => world.phone.open(), 0],
    [save(weekly), 180],
    [skipNext, 0],
  ]) {
    if (!isKilled()) {
      step();
      await world.wait(seconds);
    }
  }
  return promised;
};

/** Runs the scenario with a fault at one call. Returns false once the scenario has no such call. */
const survives = async (platform, fault, faultAt) => {
  const world = new World({ platform });
  let calls = 0;
  let isKilled = false;
  world.intercept = (name, call) => {
    if (name.startsWith('get') || ++calls !== faultAt) {
      return call();
    }
    if (fault === 'failure') {
      return Promise.reject(new Error('Failed'));
    }
    const result = call();
    isKilled = true;
    world.phone.close();
    return result;
  };
  await world.open();
  const promised = await busyScenario(world, () => isKilled);
  world.failCalls();
  await world.reopenAt();

  for (const [id, names] of promised) {
    expect(names).toContain(world.timers.find(timer => timer.id === id)?.name);
  }
  const startedTimers = [...world.ledger.runs, ...world.ledger.missed].map(
    ({ timer }) => timer.id,
  );
  expect(startedTimers).toEqual([...new Set(startedTimers)]);
  expect(world.links.length).toBeLessThanOrEqual(1);
  expect(world.state.shell.setAsideCount).toBe(0);

  const newPhone = await World.open({
    platform,
    now: iso(world.clock.time),
    stored: Object.fromEntries(world.stored),
  });
  const alerts = ({ pending }) =>
    pending
      .map(({ key, at, title, body }) => `${key} ${at} ${title} ${body}`)
      .sort();
  expect(alerts(world)).toEqual(alerts(newPhone));
  return calls >= faultAt;
};

describe.each(PLATFORMS)('on %s', platform => {
  test.each(['kill', 'failure'])(
    'a %s at any write or notifier call loses no timer, doubles no run and strands no notification',
    async fault => {
      let faultAt = 1;
      while (await survives(platform, fault, faultAt)) {
        faultAt++;
      }
      expect(faultAt).toBeGreaterThan(100);
    },
  );
});
