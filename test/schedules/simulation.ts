import { DAY, EVERY_DAY } from '../../src/constants/time';
import { listUpcoming } from '../../src/core/schedules/upcoming';
import {
  deleteTimer,
  skipStart,
  switchSchedule,
} from '../../src/redux/thunks/timers';
import { aTimer, daily, WEEKDAYS } from '../support/builders';
import { seeded } from '../support/random';
import { referenceStarts } from '../support/reference';
import { iso, World } from '../support/World';

const TIMES = [
  '00:00',
  '01:30',
  '02:15',
  '02:30',
  '07:00',
  '07:00',
  '18:45',
  '23:59',
];
const DAY_SETS = [
  EVERY_DAY,
  EVERY_DAY,
  WEEKDAYS,
  WEEKDAYS,
  [6, 7],
  [7],
  [1, 3, 5],
];
const START_TONES = ['chime', 'marimba', 'gong', 'whistle', 'fanfare'];
const QUIET = { startTone: 'silent' };

/** Compares what should have started with what did, each as "timer time". */
const tally = (expected, actual) => {
  const [due, seen] = [new Set(expected), new Set(actual)];
  return {
    lost: expected.filter(start => !seen.has(start)).length,
    doubled: actual.length - seen.size,
    wrongTime: actual.filter(start => !due.has(start)).length,
  };
};

/** A year in the life of up to five schedules, each known by its start tone. */
export const simulateYear = async (platform, zone, seed) => {
  setTimeZone(zone);
  const random = seeded(seed);
  const wakeUps = seeded(seed + 1000);
  const world = await World.open({
    platform,
    now: '2027-01-01T12:00:07Z',
    wakes: () => wakeUps.chance(0.5),
  });
  const expected = [];
  const skipped = new Set();
  const accounted = new Map();

  const saveSchedule = tone => {
    const first = {
      durationSec: 60 + random.below(1800),
      sound: { startTone: tone },
    };
    const rest = random.pick([
      [],
      [],
      [{ durationSec: 90, waitForTap: true, sound: QUIET }],
    ]);
    const rule = daily(random.pick(TIMES), { weekdays: random.pick(DAY_SETS) });
    // One schedule always sits in an hour that clock changes skip or repeat.
    const timer = aTimer(
      tone,
      [first, ...rest],
      tone === 'chime' ? daily('02:15') : rule,
    );
    return world.save({
      ...timer,
      id: world.timers.find(({ name }) => name === tone)?.id ?? timer.id,
    });
  };
  const skipNext = timer => {
    const [{ next }] = listUpcoming(
      [timer],
      world.ledger.marks,
      world.clock.time,
    );
    skipped.add(`${timer.id} ${next.at}`);
    return world.act(skipStart(timer, next, true));
  };
  const changeSomething = () => {
    const timer = random.pick(world.timers);
    const edit = () => saveSchedule(random.pick(START_TONES));
    return random.pick([
      edit,
      edit,
      () => skipNext(timer),
      () => skipNext(timer),
      () => world.act(switchSchedule(timer, !timer.schedule.enabled)),
      () => world.timers.length > 3 && world.act(deleteTimer(timer.id)),
    ])();
  };
  const passTime = async ms => {
    const from = world.clock.time;
    for (const { id, name, schedule } of world.timers.filter(
      timer => timer.schedule.enabled,
    )) {
      const starts = referenceStarts(schedule, zone, from, from + ms);
      expected.push(
        ...starts
          .filter(at => !skipped.has(`${id} ${at}`))
          .map(at => `${name} ${iso(at)}`),
      );
    }
    await world.clock.runUntil(from + ms);
  };
  const readLedger = () => {
    const { runs, missed } = world.ledger;
    const entries = [...runs, ...missed];
    entries.forEach(({ id, timer, at, startedAt }, index) => {
      const isRepeated = entries.findIndex(other => other.id === id) !== index;
      accounted.set(
        isRepeated ? `${id} again` : id,
        `${timer.name} ${iso(at ?? startedAt)}`,
      );
    });
  };

  for (const tone of START_TONES) {
    await saveSchedule(tone);
  }
  while (world.elapsed() < 365 * 86_400) {
    const stopReading = world.runtime.store.subscribe(readLedger);
    await changeSomething();
    await passTime(random.below(random.pick([60_000, 60_000, DAY / 4])));
    stopReading();

    await world.onPhone(random.pick(['lock', 'close', 'reboot']));
    const away = random.pick([
      random.below(DAY),
      random.below(3 * DAY),
      random.below(7 * DAY),
      random.below(30 * DAY),
      random.chance(0.3) ? 30 * DAY : 1000,
    ]);
    await passTime(Math.floor(away / 2));
    await world.onPhone(random.pick(['close', 'reboot']));
    await passTime(Math.ceil(away / 2));

    const pressed = random.pick(world.phone.state.shown);
    for (let presses = pressed ? random.below(3) : 0; presses > 0; presses--) {
      await world.press(pressed);
      readLedger();
      await (random.chance(0.5) && world.close());
    }
    await world.open();
    readLedger();
  }

  const heard = [
    ...world.startRings.map(({ alert, at }) => `${alert.tone} ${iso(at)}`),
    ...world.tones
      .filter(([, tone]) => START_TONES.includes(tone))
      .map(
        ([seconds, tone]) => `${tone} ${iso(world.startedAt + seconds * 1000)}`,
      ),
  ];
  return {
    starts: expected.length,
    heard: tally(expected, heard),
    accounted: tally(expected, [...accounted.values()]),
    mostPending: world.phone.centre.mostPending,
  };
};
