import type { SoundId } from '../constants/tones';
import type { TimerCopy } from './timer';

export type RunState =
  'running' | 'paused' | 'waiting' | 'finished' | 'stopped';

export type RunControl = 'pause' | 'resume' | 'skip' | 'continue' | 'stop';

export interface Run {
  id: string;
  timer: TimerCopy;
  startedAt: number;
  state: RunState;
  currentIndex: number;
  /** Counts from 1. */
  currentRepeat: number;
  intervalEndsAt: number | null;
  pausedRemainingSec: number | null;
  triggeredBy: 'manual' | 'quick' | 'schedule';
  /** The schedule's "end at", for a scheduled run. */
  stopsAt: number | null;
  endedAt: number | null;
  /** The current interval's warning has passed. */
  warned: boolean;
  /** The current interval was reached by a skip while paused, so it starts on resume. */
  startOwed: boolean;
  /** A scheduled run that ends unseen is listed as missed. */
  attention: 'unseen' | 'seen' | 'touched';
}

/** One interval in one round. */
export interface Step {
  index: number;
  repeat: number;
}

/** An instant at which a run starts an interval, ends one, or both. */
export interface Moment {
  at: number;
  /** Where the run stands as the moment arrives. */
  step: Step;
  /** Whether `step` ran to its end. */
  completed: boolean;
  began: Step | null;
  /** The run's state afterwards. */
  state: RunState;
  /** When the warning of `step` sounds, if that is still to come. */
  warningAt: number | null;
}

export interface RunMoment {
  run: Run;
  moment: Moment;
}

/** Sounds to play in the app, one after another. */
export interface Cue {
  runId: string;
  at: number;
  sounds: SoundId[];
  vibrate: boolean;
}
