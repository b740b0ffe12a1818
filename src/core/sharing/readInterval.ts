import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import { TONE_IDS, type ToneId } from '../../constants/tones';
import type {
  IntervalBlueprint,
  SoundScheme,
  TaskBlueprint,
} from '../../types/timer';
import { clamp } from '../../utils/clamp';
import { isValidRecipient, tidyRecipient } from '../tasks/recipients';
import { finishTask, taskFields } from '../tasks/schema';
import {
  colorForPosition,
  DEFAULT_WARNING_TONE,
  defaultSounds,
} from '../timers/create';
import { TOO_MANY_TASKS } from '../timers/schema';
import { characterCount, parsed } from '../validation';
import { digitsText } from '../wording/durations';
import { fieldReader, Refusal, type Warn } from './fieldReader';
import {
  looseBoolean,
  looseChoice,
  looseColor,
  looseNumber,
  looseObject,
  looseText,
} from './looseValues';

const looseTone = looseChoice(TONE_IDS);

const looseTask = v.object({
  type: looseChoice(taskFields.type.options),
  trigger: v.nullish(looseChoice(taskFields.trigger.options), 'end'),
  recipient: looseText,
  subject: v.nullish(looseText, null),
  body: v.nullish(looseText, null),
});

const readTask = (
  raw: unknown,
  position: number,
  warn: Warn,
): TaskBlueprint[] => {
  const given = parsed(looseTask, raw);
  if (!given) {
    warn(
      `task ${position} was left out, as its type, trigger or recipient is missing or unknown.`,
    );
    return [];
  }
  const task = finishTask({
    ...given,
    recipient: tidyRecipient(given.type, given.recipient),
  });
  for (const field of ['subject', 'body'] as const) {
    if (characterCount(task[field] ?? '') > LIMITS[field]) {
      throw new Refusal(
        `A task's ${field} holds at most ${LIMITS[field].toLocaleString('en')} characters.`,
      );
    }
  }
  if (!isValidRecipient(task.type, task.recipient)) {
    warn(`task ${position} was left out, as its recipient is not valid.`);
    return [];
  }
  return [task];
};

const readSounds = (
  source: Record<string, unknown>,
  defaults: SoundScheme,
  warn: Warn,
): SoundScheme => {
  const { read, count } = fieldReader(source, warn);
  return {
    startTone: read('startTone', looseTone, defaults.startTone),
    endTone: read('endTone', looseTone, defaults.endTone),
    warningTone: source.warningTone
      ? read('warningTone', looseTone, DEFAULT_WARNING_TONE)
      : null,
    warningLeadSec: count('warningLeadSec', 0, LIMITS.warningLeadSec),
    countdownBeeps: count('countdownBeeps', 0, LIMITS.countdownBeeps),
    vibrate: read('vibrate', looseBoolean, defaults.vibrate),
  };
};

export const readInterval = (
  raw: unknown,
  index: number,
  defaultTone: ToneId,
  warnings: string[],
): IntervalBlueprint => {
  const label = `Interval ${index + 1}`;
  const warn: Warn = message => warnings.push(`${label}: ${message}`);
  const source = parsed(looseObject, raw) ?? {};

  const givenSec = parsed(looseNumber, source.durationSec);
  if (givenSec === undefined) {
    throw new Refusal(`${label} needs "durationSec", a number of seconds.`);
  }
  const durationSec = clamp(Math.round(givenSec), 1, LIMITS.durationSec);
  if (durationSec !== givenSec) {
    warn(
      `the duration of ${givenSec} s was changed to ${digitsText(durationSec)}.`,
    );
  }

  const { read, name } = fieldReader(source, warn);
  const tasks = read('tasks', v.array(v.unknown()), []);
  if (tasks.length > LIMITS.tasks) {
    throw new Refusal(`${TOO_MANY_TASKS}.`);
  }
  return {
    name: name(LIMITS.intervalName),
    durationSec,
    color: read('color', looseColor, colorForPosition(index)),
    waitForTap: read('waitForTap', looseBoolean, false),
    sound: readSounds(
      read('sound', looseObject, {}),
      defaultSounds(defaultTone),
      warn,
    ),
    tasks: tasks.flatMap((task, taskIndex) =>
      readTask(task, taskIndex + 1, warn),
    ),
  };
};
