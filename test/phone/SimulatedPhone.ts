import { PHONE_LIMITS } from '../../src/core/alerts/phoneLimits';
import type { Notifier, NotifierEvent } from '../../src/services/Notifier';
import type { Clock, Services } from '../../src/services/Services';
import type { Alert, AlertObstacle } from '../../src/types/alert';
import { AppProcess } from './AppProcess';
import {
  NotificationCentre,
  type CentreState,
  type Delivery,
} from './NotificationCentre';

const SHOWN_AT_MOST = 25;

type PhoneServices = Pick<
  Services,
  'clock' | 'lifecycle' | 'notifier' | 'storage'
>;

interface PhoneOptions {
  state: CentreState;
  clock: Clock;
  storage: Services['storage'];
  /** Starts the app in a new process. */
  boot(services: PhoneServices): void;
  /** Whether Android wakes the app for this delivery. */
  wakes?(): boolean;
  onRing?(delivery: Delivery): void;
  onSettingsOpened?(obstacle: AlertObstacle): void;
  onChange?(): void;
}

/** An iPhone or Android phone around the app, for tests and for the browser. */
export class SimulatedPhone {
  readonly centre: NotificationCentre;
  readonly state: CentreState;
  screen: 'app' | 'locked' | 'home' = 'home';
  private process: AppProcess | null = null;
  private listener: ((event: NotifierEvent) => Promise<void>) | null = null;

  constructor(private readonly options: PhoneOptions) {
    this.state = options.state;
    this.centre = new NotificationCentre(options.state, options.clock, {
      onFired: ({ id, alert }) => this.deliver(id, alert),
      onChange: () => options.onChange?.(),
    });
  }

  open(launchedBy: Alert | null = null): void {
    this.show('app');
    this.ensureProcess(launchedBy);
  }

  lock(): void {
    this.show('locked');
  }

  /** Kills the app wherever it is. */
  close(): void {
    this.process?.kill();
    this.process = this.listener = null;
    this.show('home');
  }

  forceStop(): void {
    this.close();
    this.centre.dropAlarms();
  }

  reboot(): void {
    this.close();
    this.centre.rearmAll();
  }

  /** On a cold start the press is reported twice: as the launch, and as an event. */
  press({ id, alert }: Pick<Delivery, 'id' | 'alert'>): void {
    this.state.shown = this.state.shown.filter(shown => shown.id !== id);
    this.ensureProcess(alert);
    this.listener?.({ type: 'pressed', alert });
    this.open();
  }

  /** What the user sets in the phone's Settings. The app finds out when it next looks. */
  changeSettings(
    change: Partial<Pick<CentreState, 'permission' | 'hindrances'>>,
  ): void {
    Object.assign(this.state, change);
    this.show(this.screen);
  }

  /** Call after the time zone or the clock was set. */
  clockChanged(): void {
    if (this.state.platform === 'ios') {
      this.centre.rearmAll();
    } else {
      this.centre.fireAllDue();
      this.ensureProcess();
      this.listener?.({ type: 'clockChanged' });
    }
  }

  private show(screen: SimulatedPhone['screen']): void {
    const involvesApp = screen === 'app' || this.screen === 'app';
    this.screen = screen;
    if (involvesApp) {
      this.process?.announceLifecycle();
    }
    this.options.onChange?.();
  }

  private ring(id: string, alert: Alert): void {
    const { state, options } = this;
    if (
      state.permission === 'granted' &&
      !state.hindrances.includes('channel')
    ) {
      const delivery = { id, alert, at: options.clock.now() };
      state.shown = [
        delivery,
        ...state.shown.filter(shown => shown.id !== id),
      ].slice(0, SHOWN_AT_MOST);
      options.onRing?.(delivery);
      options.onChange?.();
    }
  }

  /** iOS is silent over the open app and never wakes a closed one. Android always rings. */
  private deliver(id: string, alert: Alert): void {
    const isAndroid = this.state.platform === 'android';
    const isOpen = this.screen === 'app';
    if (isAndroid || !isOpen) {
      this.ring(id, alert);
    }
    if (isOpen || (isAndroid && (this.options.wakes?.() ?? true))) {
      this.ensureProcess();
      this.listener?.({ type: 'delivered', id });
    }
  }

  private ensureProcess(launchedBy: Alert | null = null): void {
    if (this.process) {
      return;
    }
    const process = (this.process = new AppProcess());
    this.options.boot({
      clock: process.clockOn(this.options.clock),
      lifecycle: process.lifecycle(() => this.screen === 'app'),
      storage: process.whileAlive(this.options.storage),
      notifier: {
        ...process.whileAlive(this.notifierCalls(launchedBy)),
        limits: PHONE_LIMITS[this.state.platform],
        listen: listener => (this.listener = listener),
      },
    });
  }

  private notifierCalls(
    launchedBy: Alert | null,
  ): Omit<Notifier, 'limits' | 'listen'> {
    const { state, centre } = this;
    return {
      schedule: async (id, alert) => centre.add(id, alert),
      cancel: async id => centre.cancel(id),
      pending: async () =>
        state.pending.map(({ id, alert }) => ({ id, alert })),
      present: async alert => this.ring(alert.key, alert),
      launchPress: async () => launchedBy,
      obstacles: async () =>
        state.permission === 'granted' ? state.hindrances : ['permission'],
      openSettingsFor: async obstacle =>
        this.options.onSettingsOpened?.(obstacle),
      // The simulated user agrees, unless the permission was refused beforehand.
      requestPermission: async () =>
        (state.permission =
          state.permission === 'denied' ? 'denied' : 'granted'),
    };
  }
}
