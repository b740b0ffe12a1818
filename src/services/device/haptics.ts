import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import type { Haptics } from '../Services';

// The built-in effects are taps, too brief to feel through a pocket.
const TWO_BUZZES: HapticEvent[] = [
  { time: 0, type: 'continuous', duration: 200, intensity: 1 },
  { time: 300, type: 'continuous', duration: 200, intensity: 1 },
];

export const haptics: Haptics = {
  vibrate: () =>
    triggerPattern(TWO_BUZZES, {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
};
