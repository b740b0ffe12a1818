import type { AlertObstacle } from '../../types/alert';
import { succeeds } from '../../utils/queues';
import { toastRaised } from '../slices/shellSlice';
import type { Thunk } from '../store';
import { changePreferences } from './preferences';

export const askForNotifications =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { notifier, timekeeper }) => {
    await succeeds(() => notifier.requestPermission());
    await timekeeper.wake();
    if (!getState().preferences.values.askedForNotifications) {
      await dispatch(changePreferences({ askedForNotifications: true }));
    }
  };

export const askForNotificationsOnce = (): Thunk => (dispatch, getState) => {
  if (!getState().preferences.values.askedForNotifications) {
    dispatch(askForNotifications());
  }
};

/** Asks if the phone will still ask, and otherwise opens the right page of its settings. */
export const removeObstacle =
  (obstacle: AlertObstacle): Thunk<Promise<void>> =>
  async (dispatch, getState, { notifier }) => {
    if (
      obstacle === 'permission' &&
      !getState().preferences.values.askedForNotifications
    ) {
      await dispatch(askForNotifications());
    } else if (!(await succeeds(() => notifier.openSettingsFor(obstacle)))) {
      dispatch(toastRaised("Couldn't open the phone's settings"));
    }
  };
