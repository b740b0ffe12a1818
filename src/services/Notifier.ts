import type {
  Alert,
  AlertObstacle,
  PendingAlert,
  PhoneLimits,
} from '../types/alert';

export type NotifierEvent =
  | { type: 'delivered'; id: string }
  | { type: 'pressed'; alert: Alert }
  | { type: 'clockChanged' }
  | { type: 'settingsChanged' };

export interface Notifier {
  limits: PhoneLimits;
  /** Replaces any pending notification with the same id. */
  schedule(id: string, alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingAlert[]>;
  /** Shows and sounds at once, even over the open app. */
  present(alert: Alert): Promise<void>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The phone's settings that now stop or delay alerts. */
  obstacles(): Promise<AlertObstacle[]>;
  openSettingsFor(obstacle: AlertObstacle): Promise<void>;
  /** The notification whose press launched the app. It may also come as an event. */
  launchPress(): Promise<Alert | null>;
  /** Call once, at start-up. A closed app stays awake until the listener settles. */
  listen(listener: (event: NotifierEvent) => Promise<void>): void;
}
