import type { Alert, PendingAlert } from '../../types/alert';
import { REPEAT_PERIOD } from './startCover';

export interface AlertDiff {
  /** With the id of the pending notification that it overwrites, if any. */
  create: { alert: Alert; replaces: string | null }[];
  keep: { alert: Alert; id: string }[];
  cancel: string[];
}

/** When the alert last fell due; null if it hasn't yet. */
export const lastDueAt = (
  { at, repeat }: Alert,
  now: number,
): number | null => {
  if (at > now) {
    return null;
  }
  return repeat ? now - ((now - at) % REPEAT_PERIOD[repeat]) : at;
};

/** The pending alert is the planned one, or a repeat that will ring that very start. */
export const standsFor = (pending: Alert, planned: Alert): boolean =>
  pending.key === planned.key ||
  (pending.repeat !== null &&
    planned.kind === 'start' &&
    planned.timerId === pending.timerId &&
    lastDueAt(pending, planned.at) === planned.at);

/** A pending repeat keeps its first date, so its next one is worked out. */
const nextDueAt = (alert: Alert, now: number): number => {
  const last = lastDueAt(alert, now);
  return alert.repeat && last !== null
    ? last + REPEAT_PERIOD[alert.repeat]
    : alert.at;
};

/** Everything about an alert that can change while its key stays. */
const contentOf = ({ task, ...alert }: Alert): string =>
  JSON.stringify([
    alert.kind,
    alert.title,
    alert.body,
    alert.color,
    alert.tone,
    alert.vibrate,
    task?.id,
    task?.subject,
    task?.body,
  ]);

/** What stays is overwritten in place, since cancelling and creating one id can lose it. */
export const diffAlerts = (
  wanted: Alert[],
  pending: PendingAlert[],
  now: number,
  overwriteAll: boolean,
): AlertDiff => {
  const byKey = new Map(pending.map(item => [item.alert?.key, item]));
  const unwanted = new Set(pending);
  const create: AlertDiff['create'] = [];
  const keep: AlertDiff['keep'] = [];

  for (const alert of wanted) {
    const match = byKey.get(alert.key);
    if (!match?.alert) {
      create.push({ alert, replaces: null });
      continue;
    }
    unwanted.delete(match);
    const isCurrent =
      nextDueAt(match.alert, now) === alert.at &&
      contentOf(match.alert) === contentOf(alert);
    if (isCurrent && !overwriteAll) {
      keep.push({ alert, id: match.id });
    } else {
      create.push({ alert, replaces: match.id });
    }
  }
  return { create, keep, cancel: [...unwanted].map(({ id }) => id) };
};
