export const byTime = (a: { at: number }, b: { at: number }): number =>
  a.at - b.at;

export const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Keeps the old list where nothing changed, so that nothing is saved or drawn again. */
export const orUnchanged = <T>(before: T[], after: T[]): T[] =>
  sameItems(before, after) ? before : after;

/** Replaces the item with the same id, or appends it. */
export const upsert = <T extends { id: string }>(list: T[], item: T): T[] =>
  list.some(({ id }) => id === item.id)
    ? list.map(other => (other.id === item.id ? item : other))
    : [...list, item];

export const without = <T extends { id: string }>(list: T[], id: string): T[] =>
  list.filter(item => item.id !== id);

/** Reads a lazy, possibly endless sequence for as long as the test holds. */
export const takeWhile = <T>(
  items: Iterable<T>,
  holds: (item: T, index: number) => boolean,
): T[] => {
  const taken: T[] = [];
  for (const item of items) {
    if (!holds(item, taken.length)) {
      break;
    }
    taken.push(item);
  }
  return taken;
};

export const take = <T>(items: Iterable<T>, count: number): T[] =>
  takeWhile(items, (_, index) => index < count);

export const firstOf = <T>(items: Iterator<T, void>): T | null =>
  items.next().value ?? null;

export function* dropWhile<T>(
  items: Iterable<T>,
  holds: (item: T) => boolean,
): Generator<T, void> {
  let isDropping = true;
  for (const item of items) {
    isDropping &&= holds(item);
    if (!isDropping) {
      yield item;
    }
  }
}
