import { MINUTE } from '../../constants/time';
import {
  diffAlerts,
  lastDueAt,
  standsFor,
  type AlertDiff,
} from '../../core/alerts/diff';
import { planAlerts } from '../../core/alerts/plan';
import { offsetAt } from '../../core/schedules/zone';
import type { Alert, AlertObstacle, PendingAlert } from '../../types/alert';
import type { Facts } from '../../types/ledger';
import { sameItems } from '../../utils/lists';
import { newId } from '../../utils/newId';
import { succeeds } from '../../utils/queues';
import type { Services } from '../Services';
import type { Presence } from './Presence';

/** How late the phone may deliver an alert that is due. */
const DELIVERY_GRACE = { exact: MINUTE / 2, inexact: 15 * MINUTE };

export interface Armed {
  alerts: { id: string; alert: Alert }[];
  failed: boolean;
  /** An alert's time came while it was being armed, so the plan is out of date. */
  overtaken: boolean;
}

/** Keeps the phone's pending notifications equal to the plan. */
export class AlertKeeper {
  obstacles: AlertObstacle[] = [];
  private obstaclesAreStale = true;
  /** After a force stop the phone still lists alarms that it no longer holds. */
  private mustOverwrite = true;
  private armedOffset = 0;
  private readonly deliveries = new Map<string, number>();

  constructor(private readonly services: Services) {}

  get isPermitted(): boolean {
    return !this.obstacles.includes('permission');
  }

  recheckObstacles(): void {
    this.obstaclesAreStale = true;
  }

  distrustPending(): void {
    this.mustOverwrite = true;
  }

  noteDelivery(id: string): void {
    this.deliveries.set(id, this.services.clock.now());
  }

  /** Rejects if the phone's state can't be read. */
  async arm(facts: Facts, presence: Presence): Promise<Armed> {
    const { notifier } = this.services;
    const { budget, repeats, withdrawMs } = notifier.limits;
    const { now, isForeground } = presence;
    await this.readObstacles();
    const pending = await notifier.pending();

    const inFlight = this.findInFlight(pending, presence);
    const wanted = planAlerts(
      facts,
      now,
      {
        repeats,
        budget: budget - inFlight.filter(({ alert }) => !alert?.repeat).length,
      },
      isForeground ? now + withdrawMs : now,
    ).filter(
      planned =>
        !inFlight.some(({ alert }) => alert && standsFor(alert, planned)),
    );
    const settled = pending.filter(item => !inFlight.includes(item));

    // iOS holds every trigger as a local time, so a new offset moves them all.
    const offset = offsetAt(now);
    const diff = diffAlerts(
      wanted,
      settled,
      now,
      this.mustOverwrite || offset !== this.armedOffset,
    );
    this.mustOverwrite = false;
    this.armedOffset = offset;
    const armed = await this.apply(diff, budget - pending.length);
    this.mustOverwrite ||= armed.failed;
    return armed;
  }

  private async readObstacles(): Promise<void> {
    if (!this.obstaclesAreStale) {
      return;
    }
    this.obstaclesAreStale = false;
    const obstacles = await this.services.notifier.obstacles();
    if (!sameItems(obstacles, this.obstacles)) {
      this.obstacles = obstacles;
      this.mustOverwrite = true;
    }
  }

  /** Alerts that fell due unseen and may not have rung yet. Touching one would silence it. */
  private findInFlight(
    pending: PendingAlert[],
    { now, lastWatchedAt }: Presence,
  ): PendingAlert[] {
    const grace =
      DELIVERY_GRACE[
        this.obstacles.includes('exactAlarms') ? 'inexact' : 'exact'
      ];
    const since = Math.max(now - grace, lastWatchedAt);
    for (const [id, deliveredAt] of this.deliveries) {
      if (deliveredAt <= since) {
        this.deliveries.delete(id);
      }
    }
    return pending.filter(({ id, alert }) => {
      const dueAt = alert && lastDueAt(alert, now);
      return dueAt !== null && dueAt > (this.deliveries.get(id) ?? since);
    });
  }

  /** Cancels first, so the budget is never exceeded. One failure doesn't stop the rest. */
  private async apply(
    { create, keep, cancel }: AlertDiff,
    freeSlots: number,
  ): Promise<Armed> {
    const { notifier, clock } = this.services;
    const cancelled = await Promise.all(
      cancel.map(id => succeeds(() => notifier.cancel(id))),
    );
    const armed: Armed = {
      alerts: [...keep],
      failed: cancelled.includes(false),
      overtaken: false,
    };
    if (!this.isPermitted) {
      return armed;
    }

    let room = freeSlots + cancelled.filter(Boolean).length;
    await Promise.all(
      create
        .filter(({ replaces }) => replaces !== null || room-- > 0)
        .map(async ({ alert, replaces }) => {
          // An id that was once cancelled is never used again: the phone could lose it.
          const id = replaces ?? newId();
          if (await succeeds(() => notifier.schedule(id, alert))) {
            armed.alerts.push({ id, alert });
          } else if (alert.at <= clock.now()) {
            armed.overtaken = true;
          } else {
            armed.failed = true;
          }
        }),
    );
    return armed;
  }
}
