import cooking from '../../assets/presets/cooking.json';
import film from '../../assets/presets/film.json';
import reminder from '../../assets/presets/reminder.json';
import sport from '../../assets/presets/sport.json';
import type { ToneId } from '../../constants/tones';
import type { Preset } from '../../types/preset';
import type { Timer } from '../../types/timer';
import {
  DEFAULT_WARNING_TONE,
  defaultSounds,
  timerFrom,
} from '../timers/create';

export const PRESETS = [
  ...film,
  ...sport,
  ...reminder,
  ...cooking,
] as readonly Preset[];

export const timerFromPreset = (
  preset: Preset,
  defaultTone: ToneId,
): Timer => ({
  ...timerFrom({
    name: preset.name,
    color: preset.intervals[0].color,
    repeatCount: preset.repeatCount ?? 1,
    intervals: preset.intervals.map(
      ({ warningLeadSec = 0, countdownBeeps = 0, ...interval }) => ({
        ...interval,
        tasks: [],
        sound: {
          ...defaultSounds(defaultTone),
          warningTone: warningLeadSec > 0 ? DEFAULT_WARNING_TONE : null,
          warningLeadSec,
          countdownBeeps,
        },
      }),
    ),
  }),
  sourcePresetId: preset.id,
});
