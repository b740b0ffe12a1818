import type { Timer } from '../../types/timer';

/** The timer as it is stored now, among the others. */
export const stampForSaving = (
  timer: Timer,
  library: Timer[],
  now: number,
): Timer => {
  const saved = library.find(({ id }) => id === timer.id);
  const lastQuick = Math.max(
    0,
    ...library.map(({ quickOrder }) => quickOrder ?? 0),
  );
  return {
    ...timer,
    createdAt: saved?.createdAt ?? now,
    // It names the runs' copy of this version, so it grows even if the clock doesn't.
    updatedAt: Math.max(now, (saved?.updatedAt ?? 0) + 1),
    quickOrder: timer.isQuick ? (saved?.quickOrder ?? lastQuick + 1) : null,
    schedule: { ...timer.schedule, armedAt: now },
  };
};

export const quickTimers = (timers: Timer[]): Timer[] =>
  timers
    .filter(({ isQuick }) => isQuick)
    .sort((a, b) => (a.quickOrder ?? 0) - (b.quickOrder ?? 0));

export const newestFirst = (timers: Timer[]): Timer[] =>
  [...timers].sort(
    (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
  );

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Timers whose name holds every word, whatever its case or accents. */
export const searchTimers = (timers: Timer[], query: string): Timer[] => {
  const words = plain(query).split(/\s+/).filter(Boolean);
  return timers.filter(({ name }) =>
    words.every(word => plain(name).includes(word)),
  );
};
