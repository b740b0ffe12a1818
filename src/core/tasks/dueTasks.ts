import { LIMITS } from '../../constants/limits';
import type { DueTask } from '../../types/ledger';
import type { Run, RunMoment, Step } from '../../types/run';
import type { Task, TimerContent } from '../../types/timer';
import { currentStep, isActive, stepAfter } from '../runs/position';

type TaskInRound = Task & { round: number };

export const allTasks = (timer: Pick<TimerContent, 'intervals'>): Task[] =>
  timer.intervals.flatMap(({ tasks }) => tasks);

export const findTask = (
  timer: TimerContent,
  taskId: string,
): Task | undefined => allTasks(timer).find(({ id }) => id === taskId);

const tasksOn = (
  run: Run,
  step: Step,
  trigger: Task['trigger'],
): TaskInRound[] =>
  run.timer.intervals[step.index].tasks
    .filter(task => task.trigger === trigger)
    .map(task => ({ ...task, round: step.repeat }));

export const tasksAt = ({ run, moment }: RunMoment): TaskInRound[] => [
  ...(moment.completed ? tasksOn(run, moment.step, 'end') : []),
  ...(moment.began ? tasksOn(run, moment.began, 'start') : []),
];

export const dueTaskId = (runId: string, task: TaskInRound): string =>
  `${runId}/${task.round}/${task.id}`;

export const dueTasksAt = ({ run, moment }: RunMoment): DueTask[] =>
  tasksAt({ run, moment }).map(task => ({
    id: dueTaskId(run.id, task),
    runId: run.id,
    timer: run.timer,
    taskId: task.id,
    at: moment.at,
  }));

export const addDueTasks = (waiting: DueTask[], fresh: DueTask[]): DueTask[] =>
  fresh.length > 0 ? [...waiting, ...fresh].slice(-LIMITS.dueTasks) : waiting;

/** The next task that the run will reach, and the interval that holds it. */
export const nextTask = (run: Run): { task: Task; index: number } | null => {
  let step = isActive(run) ? currentStep(run) : null;
  // One round past the current interval covers every task.
  for (let ahead = 0; step && ahead <= run.timer.intervals.length; ahead++) {
    const [task] = [
      ...(ahead > 0 || run.startOwed ? tasksOn(run, step, 'start') : []),
      ...(ahead > 0 || run.state !== 'waiting'
        ? tasksOn(run, step, 'end')
        : []),
    ];
    if (task) {
      return { task, index: step.index };
    }
    step = stepAfter(run.timer, step);
  }
  return null;
};
