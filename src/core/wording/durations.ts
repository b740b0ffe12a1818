import { MINUTE } from '../../constants/time';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const splitSeconds = (total: number) => ({
  hours: Math.floor(total / 3600),
  minutes: Math.floor(total / 60) % 60,
  seconds: total % 60,
});

/** `0:08`, `12:30` or `1:02:03`. */
export const digitsText = (totalSeconds: number): string => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
};

/** `in 8 h 30 min` or `in 2 d 5 h`, rounded up to the minute. */
export const waitText = (ms: number): string => {
  const { hours, minutes } = splitSeconds(
    Math.max(1, Math.ceil(ms / MINUTE)) * 60,
  );
  const amounts =
    hours < 24
      ? { h: hours, min: minutes }
      : { d: Math.floor(hours / 24), h: hours % 24 };
  const parts = Object.entries(amounts)
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => `${amount} ${unit}`);
  return `in ${parts.join(' ')}`;
};
