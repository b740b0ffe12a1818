import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import type { TaskType } from '../../types/timer';

/** Direction marks and zero-width characters, which come along when an address is pasted. */
const INVISIBLE_MARKS = /\p{Cf}/gu;

const emailSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.email),
  v.rfcEmail(),
  v.regex(/@.+\.[^.]{2,}$/),
);
const phoneSchema = v.pipe(
  v.string(),
  v.regex(/^[\d+ -]{3,20}$/),
  v.regex(/\d/),
);

export const isValidRecipient = (type: TaskType, recipient: string): boolean =>
  v.is(type === 'email' ? emailSchema : phoneSchema, recipient);

export const visibleText = (text: string): string =>
  text.replace(INVISIBLE_MARKS, '').replace(/\s/g, ' ').trim();

/** Brings a recipient from contacts or a file into the form that the editor accepts. */
export const tidyRecipient = (type: TaskType, raw: string): string => {
  const text = visibleText(raw);
  if (type === 'email' || isValidRecipient(type, text)) {
    return text;
  }
  return text
    .replace(/^(\+\d+) ?\(0\)/, '$1 ')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[()./ ]+/g, ' ')
    .trim();
};
