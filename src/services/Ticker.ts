import type { Clock, Lifecycle } from './Services';

/** Countdowns that turn over this close together are drawn in one frame. */
const SHARED_FRAME_MS = 25;

interface Countdown {
  endsAt: number;
  unitMs: number;
  turnsAt: number;
  onTurn(): void;
}

export type Ticker = ReturnType<typeof createTicker>;

/** The routine wakes for the end itself, so the last turn isn't ours. */
const nextTurn = (endsAt: number, unitMs: number, now: number): number => {
  const unitsLeft = Math.ceil((endsAt - now) / unitMs) - 1;
  return unitsLeft > 0 ? endsAt - unitsLeft * unitMs : Infinity;
};

/** Tells the countdowns on screen when their figures change, from one shared timeout. */
export const createTicker = (clock: Clock, lifecycle: Lifecycle) => {
  const countdowns = new Set<Countdown>();
  let cancelSleep = () => {};

  const sleep = (): void => {
    cancelSleep();
    const turns = [...countdowns].map(({ turnsAt }) => turnsAt);
    const first = Math.min(...turns);
    if (first < Infinity && lifecycle.isForeground()) {
      const wakeAt = Math.max(
        ...turns.filter(at => at <= first + SHARED_FRAME_MS),
      );
      cancelSleep = clock.after(wakeAt - clock.now(), tick);
    }
  };

  const tick = (): void => {
    const now = clock.now();
    for (const countdown of countdowns) {
      const turnsAt = nextTurn(countdown.endsAt, countdown.unitMs, now);
      if (turnsAt !== countdown.turnsAt) {
        countdown.turnsAt = turnsAt;
        countdown.onTurn();
      }
    }
    sleep();
  };
  lifecycle.onChange(tick);

  return {
    /** Calls back each time a whole unit fewer is left. Returns a function that stops it. */
    watch(endsAt: number, unitMs: number, onTurn: () => void): () => void {
      const countdown = {
        endsAt,
        unitMs,
        onTurn,
        turnsAt: nextTurn(endsAt, unitMs, clock.now()),
      };
      countdowns.add(countdown);
      sleep();
      return () => {
        countdowns.delete(countdown);
        sleep();
      };
    },
  };
};
