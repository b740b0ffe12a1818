import { wholeSecondsLeft } from '../../src/core/runs/position';
import { digitsText } from '../../src/core/wording/durations';
import { sendControl, startRun } from '../../src/redux/thunks/runs';
import { saveTimer } from '../../src/redux/thunks/timers';
import { startRuntime } from '../../src/startRuntime';
import { freshState } from '../phone/NotificationCentre';
import { SimulatedPhone } from '../phone/SimulatedPhone';
import { ManualClock, settle } from './ManualClock';

export const PLATFORMS = ['ios', 'android'];

export const iso = at => new Date(at).toISOString().replace(':00.000', '');

/** The whole app below its screens, on a simulated phone, with a record of what it did. */
export class World {
  tones = [];
  vibrations = [];
  rings = [];
  links = [];
  writes = [];
  canOpenLinks = true;
  /** Wraps each storage and notifier call, so that a test can make it fail or crash. */
  intercept = (name, call) => call();

  constructor({
    platform = 'ios',
    now = '2027-01-07T10:00Z',
    stored = {},
    wakes,
    services,
  } = {}) {
    this.startedAt = Date.parse(now);
    this.clock = new ManualClock(this.startedAt);
    this.stored = new Map(Object.entries(stored));
    this.phone = new SimulatedPhone({
      state: { ...freshState(platform), permission: 'granted' },
      clock: this.clock,
      storage: this.storage(),
      wakes,
      onRing: delivery => this.rings.push(delivery),
      boot: ({ storage, notifier, ...rest }) => {
        this.runtime = startRuntime({
          ...rest,
          ...this.outputs(),
          storage: this.intercepted(storage),
          notifier: {
            ...this.intercepted(notifier),
            limits: notifier.limits,
            listen: notifier.listen,
          },
          ...services,
        });
      },
    });
  }

  static async open(options) {
    const world = new World(options);
    await world.open();
    return world;
  }

  storage() {
    return {
      getAllKeys: async () => [...this.stored.keys()],
      getMany: async keys =>
        Object.fromEntries(
          keys.map(key => [key, this.stored.get(key) ?? null]),
        ),
      setItem: async (key, value) => {
        this.writes.push(key);
        this.stored.set(key, value);
      },
      removeItem: async key => this.stored.delete(key),
    };
  }

  outputs() {
    return {
      speaker: { play: tone => this.tones.push([this.elapsed(), tone]) },
      haptics: { vibrate: () => this.vibrations.push(this.elapsed()) },
      display: { keepAwake: () => {} },
      links: {
        smsBodySeparator: '?',
        open: url =>
          this.canOpenLinks
            ? Promise.resolve(this.links.push(url))
            : Promise.reject(new Error('No app')),
      },
    };
  }

  intercepted(calls) {
    return Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...args) => this.intercept(name, () => call(...args)),
      ]),
    );
  }

  failCalls(...names) {
    this.intercept = (name, call) =>
      names.includes(name) ? Promise.reject(new Error('Failed')) : call();
  }

  elapsed = (at = this.clock.time) => (at - this.startedAt) / 1000;

  get state() {
    return this.runtime.store.getState();
  }
  get timers() {
    return this.state.facts.timers;
  }
  get ledger() {
    return this.state.facts.ledger;
  }
  get run() {
    return this.ledger.runs[0];
  }
  /** The first run's interval number and time left. */
  get position() {
    return [
      this.run.currentIndex + 1,
      digitsText(wholeSecondsLeft(this.run, this.clock.time)),
    ];
  }
  get pending() {
    return this.phone.state.pending
      .map(({ id, alert, firesAt }) => ({ ...alert, id, at: firesAt }))
      .sort((a, b) => a.at - b.at);
  }
  get pendingSeconds() {
    return this.pending.map(({ at }) => this.elapsed(at));
  }
  get pendingStarts() {
    return this.pending.filter(({ kind }) => kind === 'start');
  }
  get ringSeconds() {
    return this.rings.map(({ at }) => this.elapsed(at));
  }
  get startRings() {
    return this.rings.filter(({ alert }) => alert.kind === 'start');
  }

  async onPhone(action, ...args) {
    this.phone[action](...args);
    await settle();
  }
  open = () => this.onPhone('open');
  lock = () => this.onPhone('lock');
  close = () => this.onPhone('close');
  press = delivery => this.onPhone('press', delivery);
  wait = seconds =>
    this.clock.runUntil(this.clock.time + Math.round(seconds * 1000));
  waitUntil = time => this.clock.runUntil(Date.parse(time));

  /** Closes the app, and opens it again at the given time. */
  async reopenAt(time = iso(this.clock.time)) {
    await this.close();
    await this.waitUntil(time);
    await this.open();
  }

  async act(thunk) {
    const result = await this.runtime.store.dispatch(thunk);
    await settle();
    return result;
  }

  async save(timer) {
    await this.act(saveTimer(timer));
    return this.timers.find(({ id }) => id === timer.id);
  }

  async start(timer, times = 1) {
    const saved = await this.save(timer);
    for (let count = 0; count < times; count++) {
      await this.act(startRun(saved));
    }
    return saved;
  }

  tap = (control, run = this.run) => this.act(sendControl(run.id, control));
}
