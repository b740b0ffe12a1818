import { pressedRunId, recordPress } from '../../core/alerts/press';
import { dropDueTasks, dropMissedTask } from '../../core/ledger/changes';
import { dueTaskId } from '../../core/tasks/dueTasks';
import type { Alert } from '../../types/alert';
import { revealSet } from '../slices/shellSlice';
import type { Thunk } from '../store';
import { openTask } from './tasks';

/** Shows the pressed notification's run or missed entry, and opens its task, once. */
export const answerPress =
  (alert: Alert): Thunk<Promise<void>> =>
  async (dispatch, getState, { clock, timekeeper }) => {
    const now = clock.now();
    const answered = getState().facts.ledger.presses;
    const recorded = timekeeper.run(ledger => ({
      ledger: recordPress(ledger, alert, now),
    }));
    if (getState().facts.ledger.presses === answered) {
      return;
    }
    const runId = pressedRunId(alert, now);
    dispatch(revealSet(runId));

    const { task } = alert;
    if (task) {
      // Stored first: the app may be killed while the user is in the dialer.
      await recorded;
      await dispatch(
        openTask(task, ledger =>
          dropMissedTask(
            dropDueTasks(ledger, [dueTaskId(runId, task)]),
            [runId],
            task.id,
          ),
        ),
      );
    }
  };
