import { addRun, applyControl, dropMissed } from '../../core/ledger/changes';
import { newRun } from '../../core/runs/transitions';
import type { RunControl } from '../../types/run';
import type { Timer } from '../../types/timer';
import { newId } from '../../utils/newId';
import { toastRaised } from '../slices/shellSlice';
import type { Thunk } from '../store';
import { askForNotificationsOnce } from './permissions';

/** Returns whether the run started. */
export const startRun =
  (timer: Timer, triggeredBy: 'manual' | 'quick' = 'manual'): Thunk<boolean> =>
  (dispatch, getState, { timekeeper }) => {
    const runId = newId();
    timekeeper.run((ledger, now) =>
      addRun(ledger, newRun(runId, timer, now, triggeredBy)),
    );
    if (!getState().facts.ledger.runs.some(({ id }) => id === runId)) {
      dispatch(toastRaised('Too many running timers'));
      return false;
    }
    dispatch(askForNotificationsOnce());
    return true;
  };

export const sendControl =
  (runId: string, control: RunControl): Thunk =>
  (_, __, { timekeeper }) =>
    timekeeper.run((ledger, now) => applyControl(ledger, runId, control, now));

export const dismissMissed =
  (timerId: string): Thunk =>
  (_, __, { timekeeper }) =>
    timekeeper.run(ledger => ({ ledger: dropMissed(ledger, timerId) }));

export const runMissedNow =
  (timerId: string): Thunk =>
  (dispatch, getState) => {
    const timer = getState().facts.timers.find(({ id }) => id === timerId);
    if (!timer) {
      dispatch(toastRaised('That timer no longer exists'));
    } else if (dispatch(startRun(timer))) {
      dispatch(dismissMissed(timerId));
    }
  };
