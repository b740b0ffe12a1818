import { dropDueTasks, dropMissedTask } from '../../core/ledger/changes';
import { findTask } from '../../core/tasks/dueTasks';
import { taskLink } from '../../core/tasks/taskLink';
import type { DueTask, Ledger } from '../../types/ledger';
import type { Task, TaskType } from '../../types/timer';
import { succeeds } from '../../utils/queues';
import { toastRaised } from '../slices/shellSlice';
import type { Thunk } from '../store';

const NO_APP: Record<TaskType, string> = {
  call: 'No app on this phone can make calls',
  sms: 'No app on this phone can send texts',
  email: 'No app on this phone can send email',
};

/** Opens the dialer or composer. The task is crossed off only if that worked. */
export const openTask =
  (task: Task, crossOff: (ledger: Ledger) => Ledger): Thunk<Promise<void>> =>
  async (dispatch, _, { links, timekeeper }) => {
    if (
      await succeeds(() => links.open(taskLink(task, links.smsBodySeparator)))
    ) {
      await timekeeper.run(ledger => ({ ledger: crossOff(ledger) }));
    } else {
      dispatch(toastRaised(NO_APP[task.type]));
    }
  };

export const openDueTask =
  ({ id, timer, taskId }: DueTask): Thunk =>
  dispatch => {
    const task = findTask(timer, taskId);
    if (task) {
      dispatch(openTask(task, ledger => dropDueTasks(ledger, [id])));
    }
  };

export const openMissedTask = (task: Task, entryIds: string[]): Thunk =>
  openTask(task, ledger => dropMissedTask(ledger, entryIds, task.id));

export const dismissDueTasks =
  (ids: string[]): Thunk =>
  (_, __, { timekeeper }) =>
    timekeeper.run(ledger => ({ ledger: dropDueTasks(ledger, ids) }));
