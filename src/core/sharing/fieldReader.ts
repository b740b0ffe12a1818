import type * as v from 'valibot';
import { clamp } from '../../utils/clamp';
import { shorten, tidyName } from '../timers/create';
import { characterCount, parsed } from '../validation';
import { looseNumber, looseText } from './looseValues';

/** Thrown inside the reader when a file can't become a timer. Its message names the cause. */
export class Refusal extends Error {}

export type Warn = (message: string) => void;

/** Reads the optional fields of one object. A missing one takes its default; a bad one also warns. */
export const fieldReader = (source: Record<string, unknown>, warn: Warn) => {
  const read = <T>(
    key: string,
    schema: v.GenericSchema<unknown, T>,
    fallback: T,
  ): T => {
    const raw = source[key];
    if (raw === undefined || raw === null || raw === '') {
      return fallback;
    }
    const value = parsed(schema, raw);
    if (value === undefined) {
      warn(`"${key}" has an unknown value, so the default is used.`);
    }
    return value ?? fallback;
  };

  return {
    read,

    count(key: string, min: number, max: number): number {
      const given = read(key, looseNumber, min);
      const kept = clamp(Math.round(given), min, max);
      if (kept !== given) {
        warn(`"${key}" was changed from ${given} to ${kept}.`);
      }
      return kept;
    },

    name(limit: number): string {
      const name = tidyName(read('name', looseText, ''));
      if (characterCount(name) > limit) {
        warn(`the name was shortened to ${limit} characters.`);
      }
      return shorten(name, limit);
    },
  };
};
