import { shallowEqual } from 'react-redux';
import { createDatabase } from './db/database';
import { factsPublished } from './redux/slices/factsSlice';
import { createAppStore, type AppStore } from './redux/store';
import { loadStorage } from './redux/thunks/launch';
import { answerPress } from './redux/thunks/presses';
import { openDueTask } from './redux/thunks/tasks';
import type { NotifierEvent } from './services/Notifier';
import type { Services } from './services/Services';
import { createTicker, type Ticker } from './services/Ticker';
import { Timekeeper } from './services/timekeeper/Timekeeper';
import type { Alert } from './types/alert';

export interface Runtime extends Services {
  store: AppStore;
  ticker: Ticker;
  /** Tries again whatever failed: loading, saving or arming. */
  retry(): Promise<void>;
}

/** Joins the services to the store and starts keeping time. It needs no React tree. */
export const startRuntime = (services: Services): Runtime => {
  const { clock, lifecycle, notifier } = services;
  const database = createDatabase(services.storage);
  const timekeeper = new Timekeeper(services, database, {
    onSnapshot(snapshot) {
      if (!shallowEqual(snapshot, store.getState().facts)) {
        store.dispatch(factsPublished(snapshot));
      }
    },
    onTaskDue: task => store.dispatch(openDueTask(task)),
  });
  const store: AppStore = createAppStore({ ...services, database, timekeeper });

  let loading: Promise<boolean> | null = null;
  let hasBeenOpened = false;
  /** A press can arrive before the app is on screen, where it couldn't open a dialer. */
  const waitingPresses: Alert[] = [];

  const answerPresses = async (): Promise<void> => {
    waitingPresses
      .splice(0)
      .forEach(alert => store.dispatch(answerPress(alert)));
    if (!hasBeenOpened) {
      hasBeenOpened = true;
      const alert = await notifier.launchPress().catch(() => null);
      if (alert) {
        await wake({ type: 'pressed', alert });
      }
    }
  };

  const wake = async (event?: NotifierEvent): Promise<void> => {
    if (event?.type === 'pressed') {
      waitingPresses.push(event.alert);
    }
    if (store.getState().shell.storage !== 'ready') {
      loading ??= store.dispatch(loadStorage());
      if (!(await loading)) {
        loading = null;
        return;
      }
    }
    const settled = timekeeper.wake(event);
    if (lifecycle.isForeground()) {
      answerPresses();
    }
    await settled;
  };

  notifier.listen(wake);
  lifecycle.onChange(() => wake());
  wake();
  return {
    ...services,
    store,
    ticker: createTicker(clock, lifecycle),
    retry: () => wake(),
  };
};
