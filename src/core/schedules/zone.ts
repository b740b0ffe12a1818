import { DAY, MINUTE, SECOND } from '../../constants/time';

type OffsetSource = (instant: number) => number;

const engineOffset: OffsetSource = instant =>
  -new Date(instant).getTimezoneOffset() * MINUTE;

const namedZoneOffset = (timeZone: string): OffsetSource => {
  const digits = 'numeric';
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: digits,
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
    second: digits,
  });
  const lookUp: OffsetSource = instant => {
    const [month, day, year, hour, minute, second] = formatter
      .format(instant)
      .split(/\D+/)
      .map(Number);
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute, second);
    return wall - Math.floor(instant / SECOND) * SECOND;
  };

  // Intl is slow, and on most days the offset doesn't change.
  const atMidnight: Record<number, number> = {};
  const onDay = (day: number) => (atMidnight[day] ??= lookUp(day * DAY));
  return instant => {
    const day = Math.floor(instant / DAY);
    return onDay(day) === onDay(day + 1) ? onDay(day) : lookUp(instant);
  };
};

let local = { name: null as string | null, offsetAt: engineOffset };

/**
 * Hermes keeps the zone that it started in until the process ends. After travel, local time
 * therefore comes from the zone's name. Null goes back to the engine's own zone.
 */
export const followZone = (name: string | null): void => {
  if (name !== local.name) {
    local = { name, offsetAt: name ? namedZoneOffset(name) : engineOffset };
  }
};

/** Local time minus UTC. All local time in the app comes through here. */
export const offsetAt: OffsetSource = instant => local.offsetAt(instant);
