import { DAY } from '../../constants/time';
import { crowdedOutAlert } from '../../core/alerts/content';
import { advance } from '../../core/ledger/advance';
import { forgetTimer, stopRunsOf } from '../../core/ledger/changes';
import { nextAlertAt, nextDeadline } from '../../core/ledger/deadlines';
import { momentCue } from '../../core/runs/cues';
import { followZone } from '../../core/schedules/zone';
import { addDueTasks, dueTasksAt } from '../../core/tasks/dueTasks';
import type { Database } from '../../db/database';
import type { AlertObstacle } from '../../types/alert';
import type { DueTask, Facts, Ledger, LedgerChange } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { coalesced, succeeds } from '../../utils/queues';
import type { NotifierEvent } from '../Notifier';
import type { Services } from '../Services';
import { AlertKeeper } from './AlertKeeper';
import { CuePlayer } from './CuePlayer';
import { FactStore } from './FactStore';
import {
  missedWithdrawal,
  nextPresence,
  NOT_YET_OPENED,
  wasWatched,
} from './Presence';

/** Timeouts overflow at about 25 days. */
const LONGEST_SLEEP = 20 * DAY;

export interface Snapshot extends Facts {
  obstacles: AlertObstacle[];
  saveFailed: boolean;
  armFailed: boolean;
}

interface TimekeeperListener {
  onSnapshot(snapshot: Snapshot): void;
  /** A task fell due while the user was watching. */
  onTaskDue(task: DueTask): void;
}

type Change = (ledger: Ledger, now: number) => LedgerChange;

/**
 * The one routine behind every launch, tap, deadline and notification: advance, save, plan, apply.
 * Advancing is synchronous, so no cue waits for the disk or the phone. Saving and arming each run
 * one at a time, always from the latest facts, and repeating them changes nothing.
 */
export class Timekeeper {
  private readonly store: FactStore;
  private readonly alerts: AlertKeeper;
  private readonly cues: CuePlayer;
  private presence = NOT_YET_OPENED;
  private armFailed = false;
  private cancelSleep = () => {};

  constructor(
    private readonly services: Services,
    database: Database,
    private readonly listener: TimekeeperListener,
  ) {
    this.store = new FactStore(database);
    this.alerts = new AlertKeeper(services);
    this.cues = new CuePlayer(services);
  }

  /** Must succeed before anything else is called. Rejects if storage can't be read. */
  load(): Promise<void> {
    return this.store.load();
  }

  /** Runs the routine after anything that happened outside the app. */
  wake(event?: NotifierEvent): Promise<void> {
    if (event?.type === 'delivered') {
      this.alerts.noteDelivery(event.id);
    } else if (event?.type === 'clockChanged') {
      this.alerts.distrustPending();
    }
    this.alerts.recheckObstacles();
    followZone(this.services.clock.zoneMovedTo());
    return this.run();
  }

  /** The change applies before this returns; the promise waits for saving and arming. */
  run(change?: Change): Promise<void> {
    this.step(change);
    return this.saveAndArm();
  }

  /** Rejects, and changes nothing, if the timer can't be written. */
  async saveTimer(timer: Timer): Promise<void> {
    await this.store.saveTimer(timer, this.services.clock.now());
    this.run();
  }

  /** Its runs stop first, so that a crash leaves no run of a deleted timer. */
  async deleteTimer(id: string): Promise<void> {
    this.run((ledger, now) => ({ ledger: stopRunsOf(ledger, id, now) }));
    await this.store.removeTimer(id);
    this.run(ledger => ({ ledger: forgetTimer(ledger, id) }));
  }

  private step(change?: Change): void {
    const { clock, lifecycle } = this.services;
    this.presence = nextPresence(
      this.presence,
      clock.now(),
      lifecycle.isForeground(),
    );
    const [firstDue] = [
      ...this.catchUp(),
      ...(change ? this.applyChange(change) : []),
    ];
    this.cues.hushAllBut(
      this.presence.isForeground ? this.store.ledger.runs : [],
    );
    this.sleep();
    this.publish();
    if (firstDue) {
      this.listener.onTaskDue(firstDue);
    }
  }

  /** Returns the tasks that fell due before the user's eyes. */
  private catchUp(): DueTask[] {
    const { store, presence } = this;
    const { notifier } = this.services;
    const watched = ({ at }: { at: number }) =>
      wasWatched(at, presence, notifier.limits);
    const unheard = ({ at }: { at: number }) =>
      watched({ at }) &&
      !(
        this.alerts.isPermitted &&
        missedWithdrawal(at, presence, notifier.limits)
      );

    const { ledger, cues, fellDue } = advance(
      store,
      presence.now,
      presence.isForeground,
    );
    [...cues, ...this.cues.takeDueBeeps(ledger.runs, presence.now)]
      .filter(cue => (cue.sounds[0] === 'beep' ? watched(cue) : unheard(cue)))
      .forEach(cue => this.cues.play(cue));
    ledger.missed
      .filter(entry => entry.reason === 'tooManyRuns' && unheard(entry))
      .filter(entry => !store.ledger.missed.includes(entry))
      .forEach(entry =>
        succeeds(() => notifier.present(crowdedOutAlert(entry))),
      );
    store.ledger = ledger;
    return fellDue.filter(watched);
  }

  private applyChange(change: Change): DueTask[] {
    const { ledger, started } = change(this.store.ledger, this.presence.now);
    if (!started) {
      this.store.ledger = ledger;
      return [];
    }
    this.cues.play(momentCue(started));
    const fellDue = dueTasksAt(started);
    this.store.ledger = {
      ...ledger,
      dueTasks: addDueTasks(ledger.dueTasks, fellDue),
    };
    return fellDue;
  }

  /** One timeout, to the nearest deadline. In the background, notifications take over. */
  private sleep(): void {
    this.cancelSleep();
    const { now, isForeground } = this.presence;
    if (!isForeground) {
      return;
    }
    const { clock, notifier } = this.services;
    const { withdrawMs } = notifier.limits;
    const withdrawAt =
      withdrawMs > 0
        ? nextAlertAt(this.store, now + withdrawMs) - withdrawMs
        : Infinity;
    const wakeAt = Math.min(nextDeadline(this.store, now), withdrawAt);
    if (wakeAt === Infinity) {
      return;
    }
    this.cancelSleep = clock.after(
      Math.min(wakeAt - clock.now(), LONGEST_SLEEP),
      () => {
        const before = this.store.ledger;
        this.step();
        if (this.store.ledger !== before || this.presence.now >= withdrawAt) {
          this.saveAndArm();
        }
      },
    );
  }

  private async saveAndArm(): Promise<void> {
    await this.store.saveLedger();
    await this.arm();
    this.publish();
  }

  private readonly arm = coalesced(async () => {
    const { timers, ledger } = this.store;
    try {
      const { alerts, failed, overtaken } = await this.alerts.arm(
        { timers, ledger },
        this.presence,
      );
      this.armFailed = failed;
      await this.store.saveNotificationIds(alerts);
      if (overtaken) {
        this.run();
      }
    } catch {
      this.armFailed = true;
      this.alerts.recheckObstacles();
    }
  });

  private publish(): void {
    const { timers, ledger, saveFailed } = this.store;
    const { obstacles } = this.alerts;
    this.listener.onSnapshot({
      timers,
      ledger,
      obstacles,
      saveFailed,
      armFailed: this.armFailed,
    });
  }
}
