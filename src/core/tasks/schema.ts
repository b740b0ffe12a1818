import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import type { Task, TaskBlueprint } from '../../types/timer';
import { textUpTo } from '../validation';
import { isValidRecipient, visibleText } from './recipients';

export const taskFields = {
  id: v.string(),
  type: v.picklist(['call', 'sms', 'email']),
  trigger: v.picklist(['start', 'end']),
  recipient: v.string(),
  subject: v.nullable(textUpTo(LIMITS.subject)),
  body: v.nullable(textUpTo(LIMITS.body)),
};

export const taskSchema: v.GenericSchema<unknown, Task> = v.pipe(
  v.object(taskFields),
  v.forward(
    v.check(
      ({ type, recipient }) => isValidRecipient(type, recipient),
      ({ input }) =>
        input.type === 'email'
          ? 'Enter a valid email'
          : 'Enter a valid phone number',
    ),
    ['recipient'],
  ),
);

/** The task as it is saved: without invisible marks, or fields that its type doesn't use. */
export const finishTask = <T extends TaskBlueprint>(task: T): T => ({
  ...task,
  recipient: visibleText(task.recipient),
  subject: (task.type === 'email' && task.subject) || null,
  body: (task.type !== 'call' && task.body) || null,
});
