import * as v from 'valibot';
import { timerContentFields } from '../../core/timers/schema';

const id = v.string();
const ids = v.array(id);
const instant = v.number();

export const timerCopySchema = v.object({
  ...timerContentFields,
  id,
  copyId: id,
});

/** In storage, each item names its copy of the timer by `copyId`. */
export const storedLedgerSchema = v.object({
  runs: v.array(
    v.object({
      id,
      copyId: id,
      startedAt: instant,
      state: v.picklist([
        'running',
        'paused',
        'waiting',
        'finished',
        'stopped',
      ]),
      currentIndex: v.number(),
      currentRepeat: v.number(),
      intervalEndsAt: v.nullable(instant),
      pausedRemainingSec: v.nullable(v.number()),
      triggeredBy: v.picklist(['manual', 'quick', 'schedule']),
      stopsAt: v.nullable(instant),
      endedAt: v.nullable(instant),
      warned: v.boolean(),
      startOwed: v.boolean(),
      attention: v.picklist(['unseen', 'seen', 'touched']),
    }),
  ),
  missed: v.array(
    v.object({
      id,
      copyId: id,
      at: instant,
      reason: v.picklist(['away', 'unanswered', 'tooManyRuns']),
      taskIds: ids,
    }),
  ),
  dueTasks: v.array(
    v.object({ id, copyId: id, runId: id, taskId: id, at: instant }),
  ),
  marks: v.record(
    id,
    v.object({ armedAt: instant, upTo: instant, handled: ids, skipped: ids }),
  ),
  presses: ids,
});
