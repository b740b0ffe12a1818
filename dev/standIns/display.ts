import type { Display } from '../../src/services/Services';
import type { Surroundings } from '../Surroundings';

export const createDisplay = (surroundings: Surroundings): Display => {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  return {
    keepAwake(awake) {
      lock?.then(held => held?.release());
      lock = awake
        ? navigator.wakeLock?.request().catch(() => null)
        : undefined;
      surroundings.note(awake ? 'Screen stays on' : 'Screen may sleep');
    },
  };
};
