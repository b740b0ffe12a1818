import fc from 'fast-check';
import { advanceRun } from '../../src/core/runs/advanceRun';
import { controlRun } from '../../src/core/runs/controlRun';
import { endsUnattendedAt, intervalMsLeft } from '../../src/core/runs/position';
import { newRun } from '../../src/core/runs/transitions';
import { aTimer } from '../support/builders';
import { World } from '../support/World';

const TICK = 125;

/** The obvious way to build a timer: count down, one tick at a time. */
const countingModel = ({ intervals, repeatCount }) => {
  const model = {
    state: 'running',
    index: 0,
    repeat: 1,
    left: intervals[0].durationSec * 1000,
  };
  const halt = state => Object.assign(model, { state, left: 0 });
  const moveOn = state => {
    const index = (model.index + 1) % intervals.length;
    const repeat = model.repeat + (index === 0 ? 1 : 0);
    return repeat > repeatCount
      ? halt('finished')
      : Object.assign(model, {
          state,
          index,
          repeat,
          left: intervals[index].durationSec * 1000,
        });
  };
  const stop = () => halt('stopped');
  const goOn = () => moveOn('running');
  const taps = {
    running: { pause: () => (model.state = 'paused'), skip: goOn, stop },
    paused: {
      resume: () => (model.state = 'running'),
      skip: () => moveOn('paused'),
      stop,
    },
    waiting: { continue: goOn, skip: goOn, stop },
  };
  const tick = () => {
    if (model.state === 'running' && (model.left -= TICK) === 0) {
      return intervals[model.index].waitForTap ? halt('waiting') : goOn();
    }
  };
  return { model, tick, tap: control => taps[model.state]?.[control]?.() };
};

const view = (run, now) => ({
  state: run.state,
  index: run.currentIndex,
  repeat: run.currentRepeat,
  left: intervalMsLeft(run, now),
});

const intervals = fc.array(
  fc.record({
    durationSec: fc.integer({ min: 1, max: 9 }),
    waitForTap: fc.constantFrom(false, false, false, true),
    sound: fc.record({
      warningTone: fc.constant('pulse'),
      warningLeadSec: fc.nat(4),
    }),
  }),
  { minLength: 1, maxLength: 5 },
);

const steps = fc.array(
  fc.record({
    ticks: fc.nat(120),
    restart: fc.boolean(),
    tap: fc.constantFrom(
      null,
      null,
      null,
      'pause',
      'resume',
      'resume',
      'skip',
      'continue',
      'continue',
      'stop',
    ),
  }),
  { minLength: 3, maxLength: 12 },
);

test('one jump equals stepping with saves and restarts, and both equal a counting model', () =>
  fc.assert(
    fc.asyncProperty(
      intervals,
      fc.integer({ min: 1, max: 99 }),
      steps,
      async (given, repeatCount, script) => {
        const world = await World.open();
        const timer = await world.start(aTimer('T', given, { repeatCount }));
        const { model, tick, tap } = countingModel(timer);
        let jumping = world.run;

        for (const step of script) {
          Array.from({ length: step.ticks }).forEach(tick);
          await (step.restart && world.close());
          await world.wait((step.ticks * TICK) / 1000);
          await (step.restart && world.open());
          const now = world.clock.time;
          if (step.tap) {
            tap(step.tap);
            await world.tap(step.tap, jumping);
            jumping = controlRun(
              advanceRun(jumping, now).run,
              step.tap,
              now,
            ).run;
          }
          const jumped = advanceRun(jumping, now).run;
          expect(view(jumped, now)).toEqual(model);
          expect(world.run).toEqual(
            now - (jumped.endedAt ?? now) < 10_000 ? jumped : undefined,
          );
        }
      },
    ),
    { seed: 2027, numRuns: 100 },
  ));

test('99 repeats end 0 ms off, however raggedly they are advanced', () => {
  let run = newRun(
    'r',
    aTimer('T', [7, 13, 1], { repeatCount: 99 }),
    123,
    'manual',
  );
  const end = 123 + 99 * 21_000;
  expect(endsUnattendedAt(run)).toBe(end);
  for (let now = 123; run.state === 'running'; now += 977) {
    run = advanceRun(run, now).run;
  }
  expect(run.endedAt).toBe(end);
});

test('a month away costs one step for each boundary', () => {
  const run = newRun(
    'r',
    aTimer('T', [86_399, 1], { repeatCount: 99 }),
    0,
    'manual',
  );
  expect(advanceRun(run, 30 * 86_400_000).passed).toHaveLength(60);
});
