import { startRun } from '../../src/redux/thunks/runs';
import { deleteTimer } from '../../src/redux/thunks/timers';
import { aTask, aTimer } from '../support/builders';
import { World } from '../support/World';

let world;
beforeEach(async () => {
  world = await World.open();
});

test('killed at 30 s and opened at 100 s, a run is in interval 2 with 1:20 left', async () => {
  await world.start(aTimer('T', [60, 120]));
  await world.wait(30);
  await world.reopenAt('2027-01-07T10:01:40Z');
  expect(world.position).toEqual([2, '1:20']);
  expect(world.tones).toEqual([[0, 'rise']]);
});

test('a deadline handled 4 minutes late leaves the end unchanged', async () => {
  await world.start(aTimer('T', [300, 600]));
  world.clock.time += 540_000;
  await world.wait(0);
  expect(world.position).toEqual([2, '6:00']);
  expect(world.elapsed(world.run.intervalEndsAt)).toBe(900);
});

test('wait for tap: a tone, silence, and the next interval from the tap', async () => {
  await world.start(aTimer('T', [{ durationSec: 10, waitForTap: true }, 20]));
  await world.wait(70);
  await world.tap('continue');
  await world.wait(20);
  expect(world.tones).toEqual([
    [0, 'rise'],
    [10, 'bell'],
    [70, 'rise'],
    [90, 'bell'],
  ]);
  expect(world.run.state).toBe('finished');
});

test('wait for tap holds on the last interval, and the tap finishes the run', async () => {
  await world.start(aTimer('T', [{ durationSec: 10, waitForTap: true }]));
  await world.wait(3600);
  expect(world.run.state).toBe('waiting');
  await world.tap('continue');
  expect(world.run.state).toBe('finished');
});

test('100 pauses at odd milliseconds keep the running time exact', async () => {
  await world.start(aTimer('T', [60]));
  for (let count = 0; count < 100; count++) {
    await world.wait(0.337);
    await world.tap('pause');
    await world.wait(1.013);
    await world.tap('resume');
  }
  expect(world.run.intervalEndsAt - world.startedAt).toBe(60_000 + 100 * 1013);
});

describe('skip', () => {
  const timer = () =>
    aTimer('T', [
      { durationSec: 60, tasks: [aTask({ recipient: '111' })] },
      {
        durationSec: 30,
        sound: { startTone: 'gong' },
        tasks: [aTask({ trigger: 'start', recipient: '222' })],
      },
    ]);

  test("fires the next interval's start, not the skipped one's end", async () => {
    await world.start(timer());
    await world.wait(5);
    await world.tap('skip');
    expect(world.tones).toEqual([
      [0, 'rise'],
      [5, 'gong'],
    ]);
    expect(world.links).toEqual(['tel:222']);
  });

  test('leaves a paused run paused, and fires once on resume, even after a restart', async () => {
    await world.start(timer());
    await world.tap('pause');
    await world.tap('skip');
    await world.reopenAt('2027-01-07T10:00:09Z');
    expect([world.run.state, world.position, world.links]).toEqual([
      'paused',
      [2, '0:30'],
      [],
    ]);
    for (const control of ['resume', 'pause', 'resume']) {
      await world.tap(control);
    }
    expect(world.tones.slice(1)).toEqual([[9, 'gong']]);
    expect(world.links).toEqual(['tel:222']);
  });
});

test('stop fires nothing, not even the start tone that was about to follow', async () => {
  await world.start(aTimer('T', [5, { durationSec: 5, tasks: [aTask()] }]));
  await world.wait(5.1);
  await world.tap('stop');
  await world.wait(60);
  expect(world.tones).toEqual([
    [0, 'rise'],
    [5, 'bell'],
  ]);
  expect([world.links, world.ledger.runs]).toEqual([[], []]);
});

test('two runs of one timer are independent', async () => {
  await world.start(aTimer('T', [60]), 2);
  await world.tap('pause');
  await world.wait(61);
  expect(world.ledger.runs.map(({ state }) => state)).toEqual([
    'paused',
    'finished',
  ]);
});

test('running, paused and waiting runs count toward the 20, and ended ones do not', async () => {
  await world.start(aTimer('Waits', [{ durationSec: 1, waitForTap: true }]));
  const timer = await world.start(aTimer('T', [60]), 19);
  await world.tap('pause', world.ledger.runs[1]);
  await world.wait(2);
  expect(await world.act(startRun(timer))).toBe(false);
  expect(world.state.shell.toast.text).toBe('Too many running timers');
  await world.tap('stop');
  expect(await world.act(startRun(timer))).toBe(true);
});

test('an edit reaches only future runs, also after a restart', async () => {
  const timer = await world.start(aTimer('Old', [60]));
  await world.start(aTimer('New', [5], { id: timer.id }));
  await world.reopenAt();
  const copies = world.ledger.runs.map(run => [
    run.timer.name,
    run.timer.intervals[0].durationSec,
  ]);
  expect(copies).toEqual([
    ['Old', 60],
    ['New', 5],
  ]);
});

test('deleting a timer stops its runs and no others', async () => {
  const timer = await world.start(aTimer('Gone', [60]), 2);
  await world.start(aTimer('Kept', [90]));
  await world.act(deleteTimer(timer.id));
  expect(world.ledger.runs.map(({ state }) => state)).toEqual([
    'stopped',
    'stopped',
    'running',
  ]);
  expect(world.pendingSeconds).toEqual([90]);
});

describe('cues', () => {
  const sound = { warningTone: 'pulse', warningLeadSec: 10, countdownBeeps: 3 };

  test('warning, beeps, the end tone and then the start tone', async () => {
    await world.start(
      aTimer('T', [
        { durationSec: 30, sound },
        { durationSec: 5, sound: { vibrate: false } },
      ]),
    );
    await world.wait(35);
    expect(world.tones.join(' ')).toBe(
      '0,rise 20,pulse 27,beep 28,beep 29,beep 30,bell 31.2,rise 35,bell',
    );
    expect(world.vibrations).toEqual([0, 20, 30]);
  });

  test('a warning as long as its interval is left out', async () => {
    await world.start(
      aTimer('T', [
        { durationSec: 10, sound: { ...sound, countdownBeeps: 0 } },
      ]),
    );
    expect(world.pendingSeconds).toEqual([10]);
    await world.wait(10);
    expect(world.tones.join(' ')).toBe('0,rise 10,bell');
  });

  test('setting the clock back replays nothing and shows no more than the length', async () => {
    await world.start(aTimer('T', [{ durationSec: 30, sound }]));
    await world.wait(28.5);
    world.clock.setTo(world.clock.time - 3_600_000);
    expect(world.position).toEqual([1, '0:30']);
    await world.wait(31);
    expect(world.tones.map(([, tone]) => tone)).toEqual([
      'rise',
      'pulse',
      'beep',
      'beep',
      'beep',
      'bell',
    ]);
  });

  test('passing seconds and beeps write nothing and leave the store alone', async () => {
    await world.start(
      aTimer('T', [{ durationSec: 60, sound: { countdownBeeps: 10 } }]),
    );
    const { state } = world;
    world.writes = [];
    await world.wait(59.5);
    expect(world.tones).toHaveLength(11);
    expect(world.writes).toEqual([]);
    expect(world.state).toBe(state);
  });
});

test('nothing wakes while nothing is running or due', async () => {
  expect(world.clock.timeouts).toEqual([]);
  await world.start(aTimer('T', [5, { durationSec: 5, waitForTap: true }]));
  await world.tap('pause');
  expect(world.clock.timeouts).toEqual([]);
  await world.tap('resume');
  await world.wait(10);
  expect(world.clock.timeouts).toEqual([]);
  await world.tap('continue');
  await world.wait(10);
  expect(world.clock.timeouts).toEqual([]);
});
