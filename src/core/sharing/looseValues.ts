import * as v from 'valibot';
import { colorSchema } from '../timers/schema';

// Values as people type them: "30" for 30, "TRUE" for true, "SMS" for sms, #f00 for #FF0000.

const trimmed = v.pipe(v.string(), v.normalize('NFKC'), v.trim());

export const looseObject = v.pipe(
  v.unknown(),
  v.check(value => !Array.isArray(value)),
  v.record(v.string(), v.unknown()),
);

export const looseText = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(String),
);

export const looseNumber = v.union([
  v.number(),
  v.pipe(trimmed, v.decimal(), v.transform(Number)),
]);

export const looseChoice = <const T extends string>(options: readonly T[]) =>
  v.pipe(trimmed, v.toLowerCase(), v.picklist(options));

export const looseBoolean = v.pipe(
  v.union([v.string(), v.number(), v.boolean()]),
  v.transform(String),
  looseChoice(['true', 'yes', '1', 'false', 'no', '0']),
  v.transform(word => ['true', 'yes', '1'].includes(word)),
);

export const looseColor = v.pipe(
  trimmed,
  v.toUpperCase(),
  v.transform(text =>
    text.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'),
  ),
  colorSchema,
);
