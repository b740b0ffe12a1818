import type { MissedStart } from '../../types/ledger';
import type { Task } from '../../types/timer';
import { allTasks } from '../tasks/dueTasks';

/** The missed starts of each timer. Groups and entries are newest first. */
export const groupMissed = (missed: MissedStart[]): MissedStart[][] => {
  const groups = new Map<string, MissedStart[]>();
  for (const entry of [...missed].reverse()) {
    groups.set(entry.timer.id, [...(groups.get(entry.timer.id) ?? []), entry]);
  }
  return [...groups.values()];
};

/** The tasks that a group still owes, each once, in its newest wording. */
export const owedTasks = (group: MissedStart[]): Task[] => {
  const owed = group.flatMap(({ timer, taskIds }) =>
    allTasks(timer).filter(({ id }) => taskIds.includes(id)),
  );
  return owed.filter(
    (task, index) => owed.findIndex(({ id }) => id === task.id) === index,
  );
};
