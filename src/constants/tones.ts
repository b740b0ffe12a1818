/** The tones a user can choose. `ms` is how long the next tone waits its turn. */
export const TONES = {
  bell: { label: 'Bell', ms: 1200 },
  chime: { label: 'Chime', ms: 1200 },
  marimba: { label: 'Marimba', ms: 900 },
  gong: { label: 'Gong', ms: 1500 },
  whistle: { label: 'Whistle', ms: 700 },
  pulse: { label: 'Pulse', ms: 700 },
  rise: { label: 'Rise', ms: 600 },
  fanfare: { label: 'Fanfare', ms: 1300 },
  silent: { label: 'Silent', ms: 0 },
} as const;

export type ToneId = keyof typeof TONES;

/** A bundled sound file: every audible tone, and the countdown beep. */
export type SoundId = Exclude<ToneId, 'silent'> | 'beep';

export const TONE_IDS = Object.keys(TONES) as ToneId[];

export const AUDIBLE_TONE_IDS = TONE_IDS.filter(id => id !== 'silent');

export const SOUND_IDS: SoundId[] = [...AUDIBLE_TONE_IDS, 'beep'];

export const DEFAULT_TONE = 'bell';
