import type { OutgoingFile } from '../../types/sharing';
import type { TimerContent } from '../../types/timer';
import { shorten } from '../timers/create';
import { totalSeconds } from '../timers/durations';
import { digitsText } from '../wording/durations';
import {
  intervalName,
  structureText,
  taskWithTrigger,
} from '../wording/timers';
import { FILE_EXTENSION, FILE_FORMAT, FILE_VERSION } from './format';

/** At four bytes a letter, this stays under the 255 bytes that a file name may have. */
const FILE_NAME_LETTERS = 50;

const fileNameFor = (name: string): string =>
  (shorten(name, FILE_NAME_LETTERS)
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)
    ?.join('-') ?? 'timer') + FILE_EXTENSION;

const contentsOf = (timer: TimerContent) => ({
  format: FILE_FORMAT,
  version: FILE_VERSION,
  timer: {
    name: timer.name,
    color: timer.color,
    repeatCount: timer.repeatCount,
  },
  intervals: timer.intervals.map(
    ({ name, durationSec, color, waitForTap, sound, tasks }) => ({
      name,
      durationSec,
      color,
      waitForTap,
      sound,
      tasks: tasks.map(({ type, trigger, recipient, subject, body }) => ({
        type,
        trigger,
        recipient,
        subject,
        body,
      })),
    }),
  ),
});

const summaryOf = (timer: TimerContent): string =>
  [
    `${timer.name}: ${structureText(timer)}, ${digitsText(totalSeconds(timer))} in total`,
    '',
    ...timer.intervals.flatMap(({ durationSec, waitForTap, tasks }, index) => [
      `${index + 1}. ${intervalName(timer, index)}, ${digitsText(durationSec)}` +
        (waitForTap ? ', then wait for a tap' : ''),
      ...tasks.map(task => `   ${taskWithTrigger(task)}`),
    ]),
    '',
    'To use it, save the attachment, then choose Import under Timers in Stagebell.',
  ].join('\n');

export const writeTimerFile = (timer: TimerContent): OutgoingFile => ({
  fileName: fileNameFor(timer.name),
  contents: JSON.stringify(contentsOf(timer), null, 2),
  subject: `Timer: ${timer.name}`,
  summary: summaryOf(timer),
});
