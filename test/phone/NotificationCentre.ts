import type { Clock } from '../../src/services/Services';
import type { Alert, AlertObstacle } from '../../src/types/alert';
import { nextFiring, wallTime, type Platform, type Trigger } from './triggers';

const CAPACITY = { ios: 64, android: 50 };
const INEXACT_DELAY_MS = 5 * 60_000;
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export interface Delivery {
  id: string;
  alert: Alert;
  at: number;
}

/** Plain data, so that the browser can keep it across a reload. */
export interface CentreState {
  platform: Platform;
  permission: 'unasked' | 'granted' | 'denied';
  hindrances: Exclude<AlertObstacle, 'permission'>[];
  pending: Trigger[];
  shown: Delivery[];
}

export const freshState = (platform: Platform): CentreState => ({
  platform,
  permission: 'unasked',
  hindrances: [],
  pending: [],
  shown: [],
});

/** The part of a phone that holds pending notifications and fires them, with each OS's quirks. */
export class NotificationCentre {
  /** Counted before the OS drops any. */
  mostPending = 0;
  private readonly cancelledIds = new Set<string>();
  private cancelAlarm = () => {};

  constructor(
    readonly state: CentreState,
    private readonly clock: Clock,
    private readonly hooks: {
      onFired(trigger: Trigger): void;
      onChange(): void;
    },
  ) {}

  add(id: string, alert: Alert): void {
    const { state } = this;
    if (alert.at <= this.clock.now()) {
      throw new Error('The timestamp must be in the future');
    }
    if (this.cancelledIds.has(id)) {
      return;
    }
    const trigger = this.armed({
      id,
      alert,
      wall: wallTime(alert.at),
      firesAt: null,
    });
    const pending = [
      ...state.pending.filter(other => other.id !== id),
      trigger,
    ];
    this.mostPending = Math.max(this.mostPending, pending.length);
    this.update(pending.slice(-CAPACITY[state.platform]));
  }

  cancel(id: string): void {
    const { platform, permission, pending } = this.state;
    if (platform === 'android' || permission === 'granted') {
      this.cancelledIds.add(id);
      this.update(pending.filter(trigger => trigger.id !== id));
    }
  }

  /** Fires a pending notification now, whether or not its time has come. */
  fire(id: string): void {
    const fired = this.state.pending.find(trigger => trigger.id === id);
    if (fired) {
      const others = this.state.pending.filter(trigger => trigger !== fired);
      this.update(fired.alert.repeat ? [...others, this.armed(fired)] : others);
      this.hooks.onFired(fired);
    }
  }

  fireAllDue(): void {
    while (this.fireNextDue()) {}
  }

  /** As a force stop does. */
  dropAlarms(): void {
    this.update(
      this.state.pending.map(trigger => ({ ...trigger, firesAt: null })),
    );
  }

  /** As a reboot does, and a change of zone or clock on iOS. */
  rearmAll(): void {
    this.update(this.state.pending.map(trigger => this.armed(trigger)));
  }

  private armed(trigger: Trigger): Trigger {
    const at = nextFiring(this.state.platform, trigger, this.clock.now());
    const delay = this.state.hindrances.includes('exactAlarms')
      ? INEXACT_DELAY_MS
      : 0;
    return { ...trigger, firesAt: at === null ? null : at + delay };
  }

  private get nextAt(): number {
    return Math.min(
      ...this.state.pending.map(({ firesAt }) => firesAt ?? Infinity),
    );
  }

  /** One at a time, so that the app can wake between two that share an instant. */
  private fireNextDue(): boolean {
    const { nextAt } = this;
    const next = this.state.pending.find(({ firesAt }) => firesAt === nextAt);
    if (!next || nextAt > this.clock.now()) {
      this.setAlarm();
      return false;
    }
    this.fire(next.id);
    return true;
  }

  private update(pending: Trigger[]): void {
    this.state.pending = pending;
    this.setAlarm();
    this.hooks.onChange();
  }

  private setAlarm(): void {
    this.cancelAlarm();
    const delay = this.nextAt - this.clock.now();
    if (delay < Infinity) {
      this.cancelAlarm = this.clock.after(
        Math.min(delay, LONGEST_TIMEOUT_MS),
        () => this.fireNextDue(),
      );
    }
  }
}
