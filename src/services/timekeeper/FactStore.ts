import { EMPTY_LEDGER } from '../../core/ledger/changes';
import { stampForSaving } from '../../core/timers/library';
import type { Database } from '../../db/database';
import type { Facts } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { sameItems, upsert, without } from '../../utils/lists';
import { coalesced, createQueue, succeeds } from '../../utils/queues';
import type { Armed } from './AlertKeeper';

/** The facts in memory, and the single queue through which they reach storage. */
export class FactStore implements Facts {
  timers: Timer[] = [];
  ledger = EMPTY_LEDGER;
  /** The ledger in memory is ahead of a write that failed. The next save tries again. */
  saveFailed = false;
  private savedLedger = EMPTY_LEDGER;
  private readonly queue = createQueue();

  constructor(private readonly database: Database) {}

  async load(): Promise<void> {
    [this.timers, this.ledger] = await Promise.all([
      this.database.timers.load(),
      this.database.ledger.load(),
    ]);
    this.savedLedger = this.ledger;
  }

  readonly saveLedger = coalesced(async () => {
    this.saveFailed = !(await succeeds(() => this.writeLedger()));
  }, this.queue);

  saveTimer(draft: Timer, now: number): Promise<void> {
    return this.queue(() =>
      this.writeTimer(stampForSaving(draft, this.timers, now)),
    );
  }

  /** Only once the ledger is safe, which holds the end of the timer's runs. */
  removeTimer(id: string): Promise<void> {
    return this.queue(async () => {
      await this.writeLedger();
      await this.database.timers.remove(id);
      this.timers = without(this.timers, id);
    });
  }

  /** Records each schedule's pending starts. A failed write is made up by the next pass. */
  saveNotificationIds(armed: Armed['alerts']): Promise<void> {
    const starts = armed.filter(({ alert }) => alert.kind === 'start');
    return this.queue(async () => {
      for (const timer of this.timers) {
        const notificationIds = starts
          .filter(({ alert }) => alert.timerId === timer.id)
          .map(({ id }) => id)
          .sort();
        if (!sameItems(notificationIds, timer.schedule.notificationIds)) {
          const schedule = { ...timer.schedule, notificationIds };
          await succeeds(() => this.writeTimer({ ...timer, schedule }));
        }
      }
    });
  }

  private async writeLedger(): Promise<void> {
    const { ledger } = this;
    if (ledger !== this.savedLedger) {
      await this.database.ledger.save(ledger);
      this.savedLedger = ledger;
    }
  }

  private async writeTimer(timer: Timer): Promise<void> {
    await this.database.timers.save(timer);
    this.timers = upsert(this.timers, timer);
  }
}
