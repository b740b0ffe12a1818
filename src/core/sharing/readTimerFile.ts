import { LIMITS } from '../../constants/limits';
import type { ToneId } from '../../constants/tones';
import type { ImportedTimer, ImportResult } from '../../types/sharing';
import { DEFAULT_TIMER_COLOR } from '../timers/create';
import { sizeError, TOO_MANY_INTERVALS } from '../timers/schema';
import { parsed } from '../validation';
import { fieldReader, Refusal } from './fieldReader';
import { FILE_FORMAT, FILE_VERSION } from './format';
import {
  looseChoice,
  looseColor,
  looseNumber,
  looseObject,
} from './looseValues';
import { readInterval } from './readInterval';

export const FILE_EMPTY = 'The file is empty.';
export const FILE_TOO_LARGE = 'The file is larger than the limit of 1 MB.';
export const FILE_NOT_TEXT =
  "The file can't be read as UTF-8 text. It may be a photo or another kind of document.";

const readJson = (text: string): unknown => {
  if (text.length > LIMITS.fileBytes) {
    throw new Refusal(FILE_TOO_LARGE);
  }

  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (!json) {
    throw new Refusal(FILE_EMPTY);
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(
      'The file is not valid JSON. It may be cut off, or have a stray comma, quote or comment.',
    );
  }
};

const readEnvelope = (json: unknown): Record<string, unknown> => {
  const file = parsed(looseObject, json);
  if (!file || !parsed(looseChoice([FILE_FORMAT]), file.format)) {
    throw new Refusal(`Its "format" is not "${FILE_FORMAT}".`);
  }
  const version = parsed(looseNumber, file.version);
  if (version !== FILE_VERSION) {
    const found =
      version === undefined
        ? 'It has no version number'
        : `It is version ${version}`;
    throw new Refusal(`${found}, and Stagebell reads version ${FILE_VERSION}.`);
  }
  return file;
};

const readTimer = (
  file: Record<string, unknown>,
  defaultTone: ToneId,
): ImportedTimer => {
  const warnings: string[] = [];
  const fields = fieldReader(parsed(looseObject, file.timer) ?? {}, message =>
    warnings.push(`Timer: ${message}`),
  );
  const name = fields.name(LIMITS.timerName);
  const color = fields.read('color', looseColor, DEFAULT_TIMER_COLOR);
  const repeatCount = fields.count('repeatCount', 1, LIMITS.repeats);
  if (!name) {
    throw new Refusal('The timer has no "name".');
  }
  if (!Array.isArray(file.intervals) || file.intervals.length === 0) {
    throw new Refusal('The timer has no "intervals".');
  }
  if (file.intervals.length > LIMITS.intervals) {
    throw new Refusal(`${TOO_MANY_INTERVALS}.`);
  }
  const intervals = file.intervals.map((raw, index) =>
    readInterval(raw, index, defaultTone, warnings),
  );
  const overLimit = sizeError(intervals);
  if (overLimit) {
    throw new Refusal(`${overLimit}.`);
  }
  return { blueprint: { name, color, repeatCount, intervals }, warnings };
};

export const readTimerFile = (
  text: string,
  defaultTone: ToneId,
): ImportResult => {
  try {
    return readTimer(readEnvelope(readJson(text)), defaultTone);
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusal: error.message };
    }
    throw error;
  }
};
