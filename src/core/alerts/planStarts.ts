import { WEEK } from '../../constants/time';
import type { Alert } from '../../types/alert';
import { byTime } from '../../utils/lists';
import { askToOpenOnLast } from './content';
import type { Cover } from './startCover';

interface StartSlots {
  /** The most that starts may take. */
  most: number;
  /** The most that they can take without displacing another alert of the coming week. */
  uncontested: number;
}

/** The last start that the plain repeat would still ring on time. */
const lastOnTime = (bridge: Alert[]): number => bridge[bridge.length - 2].at;

/** Nearest first. A repeat left without its bridge is corrected at a later wake-up. */
const affordableBridges = (
  covers: Cover[],
  used: number,
  slots: StartSlots,
  from: number,
) => {
  const granted = new Set<Alert[]>();
  const bridges = covers
    .flatMap(({ bridge }) => (bridge ? [bridge] : []))
    .sort((a, b) => lastOnTime(a) - lastOnTime(b));
  let total = used;
  for (const bridge of bridges) {
    const isUrgent = lastOnTime(bridge) <= from + WEEK;
    const room = isUrgent
      ? slots.most
      : Math.min(slots.most, slots.uncontested);
    if (total + bridge.length - 1 <= room) {
      total += bridge.length - 1;
      granted.add(bridge);
    }
  }
  return granted;
};

/** Fits each schedule's cover into the slots: every next start first, then the nearest. */
export const planStarts = (
  schedules: Cover[][],
  slots: StartSlots,
  from: number,
): Alert[] => {
  const lists = schedules.map(covers =>
    covers.flatMap(({ alerts }) => alerts).sort(byTime),
  );
  const chosen = new Set(
    [
      ...lists.flatMap(list => list.slice(0, 1)).sort(byTime),
      ...lists.flatMap(list => list.slice(1)).sort(byTime),
    ].slice(0, slots.most),
  );
  const bridges = affordableBridges(schedules.flat(), chosen.size, slots, from);

  return schedules.flatMap(covers => {
    const armed = covers.flatMap(({ alerts, bridge }) =>
      bridge && bridges.has(bridge)
        ? bridge
        : alerts.filter(alert => chosen.has(alert)),
    );
    const isPartial = covers.some(
      ({ alerts, runsOut }) =>
        runsOut || alerts.some(alert => !chosen.has(alert)),
    );
    return isPartial ? askToOpenOnLast(armed) : armed;
  });
};
