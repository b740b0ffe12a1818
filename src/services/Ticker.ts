import type { Clock, Lifecycle } from './Services';

interface Countdown {
  endsAt: number;
  unitMs: number;
  /** How long a turn may wait, so that it shares a frame with others. */
  slackMs: number;
  onTurn(): void;
}

export type Ticker = ReturnType<typeof createTicker>;

/** The routine wakes for the end itself, so the last turn isn't ours. */
const nextTurn = ({ endsAt, unitMs }: Countdown, now: number): number => {
  const unitsLeft = Math.ceil((endsAt - now) / unitMs) - 1;
  return unitsLeft > 0 ? endsAt - unitsLeft * unitMs : Infinity;
};

/** Tells the countdowns on screen when their figures change, from one shared timeout. */
export const createTicker = (clock: Clock, lifecycle: Lifecycle) => {
  const countdowns = new Set<Countdown & { turnsAt: number }>();
  let cancelSleep = () => {};

  const sleep = (): void => {
    cancelSleep();
    const all = [...countdowns];
    const limit = Math.min(
      ...all.map(({ turnsAt, slackMs }) => turnsAt + slackMs),
    );
    if (limit < Infinity && lifecycle.isForeground()) {
      const wakeAt = Math.max(
        ...all.map(({ turnsAt }) => turnsAt).filter(at => at <= limit),
      );
      cancelSleep = clock.after(wakeAt - clock.now(), tick);
    }
  };

  const tick = (): void => {
    const now = clock.now();
    for (const countdown of countdowns) {
      const turnsAt = nextTurn(countdown, now);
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
    watch(given: Countdown): () => void {
      const countdown = { ...given, turnsAt: nextTurn(given, clock.now()) };
      countdowns.add(countdown);
      sleep();
      return () => {
        countdowns.delete(countdown);
        sleep();
      };
    },
  };
};
