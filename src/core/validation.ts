import * as v from 'valibot';

/** The first message for each field that has one. */
export type FieldErrors<T> = Partial<Record<keyof T, string>>;

/** Counts an emoji as one character, not two. */
export const characterCount = (text: string): number => [...text].length;

export const textUpTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.check(
      text => text.length <= limit || characterCount(text) <= limit,
      `Use at most ${limit.toLocaleString('en')} characters`,
    ),
  );

export const wholeNumber = (min: number, max: number, message?: string) =>
  v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

export const parsed = <T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
): T | undefined => {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : undefined;
};

export const fieldErrors = <T>(
  schema: v.GenericSchema<unknown, T>,
  value: T,
): FieldErrors<T> => {
  const errors: FieldErrors<T> = {};
  for (const { path, message } of v.safeParse(schema, value).issues ?? []) {
    errors[path?.[0].key as keyof T] ??= message;
  }
  return errors;
};

export const hasErrors = (errors: object): boolean =>
  Object.values(errors).some(Boolean);

/** Shown beside Save, since the field at fault may be scrolled out of sight. */
export const pointerToErrors = (errors: object): string | undefined =>
  hasErrors(errors) ? 'Check the marked fields.' : undefined;
