import type { ToneId } from '../constants/tones';
import type { DailyRule, Task } from './timer';

export type AlertRepeat = 'daily' | 'weekly';

/** A notification, as the app wants it. */
export interface Alert {
  /** Names the same alert from one plan to the next. */
  key: string;
  kind: 'start' | 'boundary' | 'warning' | 'halt';
  at: number;
  repeat: AlertRepeat | null;
  title: string;
  body: string;
  color: string;
  tone: ToneId;
  vibrate: boolean;
  /** Nothing is armed after it, so it asks the user to open the app. */
  lastArmed: boolean;
  timerId: string;
  /** The run's id or, for a repeat, the rule that gives its latest run. */
  run: string | DailyRule;
  /** The task that a press opens. It travels whole, as it may outlive its run. */
  task: (Task & { round: number }) | null;
}

export interface PendingAlert {
  id: string;
  /** Null when the notification holds nothing that this release can read. */
  alert: Alert | null;
}

export interface PhoneLimits {
  /** How many notifications may be pending. */
  budget: number;
  /** Repeats either match the local clock from now on, or add a fixed period to their first date. */
  repeats: 'localTime' | 'fixedPeriod';
  /** Delivery is rounded up to a multiple of this. */
  precisionMs: number;
  /** Where the open app can't mute a notification, it withdraws it this long before. */
  withdrawMs: number;
}

export type AlertObstacle =
  'permission' | 'exactAlarms' | 'channel' | 'battery';
