import * as v from 'valibot';
import type { Alert } from '../../types/alert';
import { dailyRuleSchema } from '../schedules/schema';
import { taskFields } from '../tasks/schema';
import { colorSchema, toneSchema } from '../timers/schema';

/** An alert as it comes back from the notification that carried it. */
export const alertSchema: v.GenericSchema<unknown, Alert> = v.object({
  key: v.string(),
  kind: v.picklist(['start', 'boundary', 'warning', 'halt']),
  at: v.number(),
  repeat: v.nullable(v.picklist(['daily', 'weekly'])),
  title: v.string(),
  body: v.string(),
  color: colorSchema,
  tone: toneSchema,
  vibrate: v.boolean(),
  lastArmed: v.boolean(),
  timerId: v.string(),
  run: v.union([v.string(), dailyRuleSchema]),
  task: v.nullable(v.object({ ...taskFields, round: v.number() })),
});
