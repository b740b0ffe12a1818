export type PresetCategory = 'film' | 'sport' | 'reminder' | 'cooking';

interface PresetInterval {
  name: string;
  durationSec: number;
  color: string;
  waitForTap: boolean;
  warningLeadSec?: number;
  countdownBeeps?: number;
}

export interface Preset {
  id: string;
  category: PresetCategory;
  name: string;
  film: string | null;
  developer: string | null;
  dilution: string | null;
  /** The speed that the film was exposed at. */
  iso: number | null;
  tempC: number | null;
  intervals: PresetInterval[];
  repeatCount?: number;
  note: string;
  /** Where a development time comes from. */
  source?: {
    publisher: string;
    transcribed: boolean;
    agitation: string | null;
  };
}
