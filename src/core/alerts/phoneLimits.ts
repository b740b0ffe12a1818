import { SECOND } from '../../constants/time';
import type { PhoneLimits } from '../../types/alert';

export const PHONE_LIMITS = {
  ios: { budget: 64, repeats: 'localTime', precisionMs: SECOND, withdrawMs: 0 },
  android: {
    budget: 50,
    repeats: 'fixedPeriod',
    precisionMs: 1,
    withdrawMs: 2 * SECOND,
  },
} satisfies Record<string, PhoneLimits>;

/** Rounded up, so that an alert never comes before its time. */
export const deliveryTime = (
  at: number,
  { precisionMs }: PhoneLimits,
): number => Math.ceil(at / precisionMs) * precisionMs;
