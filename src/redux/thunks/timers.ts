import { isScheduled } from '../../core/schedules/marks';
import { setSkipped } from '../../core/schedules/upcoming';
import type { Occurrence } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { succeeds } from '../../utils/queues';
import type { Thunk } from '../store';
import { askForNotifications, askForNotificationsOnce } from './permissions';

/** Resolves to whether storage took the write. If not, nothing has changed. */
export type Write = Thunk<Promise<boolean>>;

export const saveTimer =
  (timer: Timer): Write =>
  async (dispatch, _, { timekeeper }) => {
    const saved = await succeeds(() => timekeeper.saveTimer(timer));
    if (saved && isScheduled(timer)) {
      dispatch(askForNotificationsOnce());
    }
    return saved;
  };

export const deleteTimer =
  (timerId: string): Write =>
  (_, __, { timekeeper }) =>
    succeeds(() => timekeeper.deleteTimer(timerId));

export const switchSchedule =
  (timer: Timer, enabled: boolean): Write =>
  dispatch => {
    if (enabled) {
      dispatch(askForNotifications());
    }
    return dispatch(
      saveTimer({ ...timer, schedule: { ...timer.schedule, enabled } }),
    );
  };

export const skipStart =
  (timer: Timer, start: Occurrence, isSkipped: boolean): Thunk =>
  (_, __, { timekeeper }) =>
    timekeeper.run(ledger => ({
      ledger: setSkipped(ledger, timer, start, isSkipped),
    }));
