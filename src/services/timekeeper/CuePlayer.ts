import { LIMITS } from '../../constants/limits';
import { TONES } from '../../constants/tones';
import { currentBeep } from '../../core/runs/cues';
import type { Cue, Run } from '../../types/run';
import type { Services } from '../Services';

/** Grows with every beep of a run, whatever the clock does. */
const beepNumber = (run: Run, secondsLeft: number): number =>
  (run.currentRepeat * LIMITS.intervals + run.currentIndex) *
    LIMITS.countdownBeeps -
  secondsLeft;

/** Sounds cues in the open app. */
export class CuePlayer {
  private lastBeeps = new Map<string, number>();
  private readonly followUps = new Map<string, () => void>();

  constructor(private readonly services: Services) {}

  play({ runId, sounds: [first, second], vibrate }: Cue): void {
    const { speaker, haptics, clock } = this.services;
    if (first) {
      speaker.play(first);
    }
    if (vibrate) {
      haptics.vibrate();
    }
    if (first === 'beep') {
      return;
    }
    this.dropFollowUp(runId);
    if (second) {
      this.followUps.set(
        runId,
        clock.after(TONES[first].ms, () => speaker.play(second)),
      );
    }
  }

  /** Beeps aren't stored, so that no write follows the passing second. */
  takeDueBeeps(runs: Run[], now: number): Cue[] {
    const previous = this.lastBeeps;
    this.lastBeeps = new Map();
    return runs.flatMap(run => {
      const beep = currentBeep(run, now);
      const last = previous.get(run.id) ?? 0;
      const number = beep ? beepNumber(run, beep.secondsLeft) : 0;
      this.lastBeeps.set(run.id, Math.max(last, number));
      return beep && number > last ? [beep] : [];
    });
  }

  /** Drops the start tones still waiting their turn, except for runs that are running. */
  hushAllBut(runs: Run[]): void {
    for (const runId of this.followUps.keys()) {
      if (!runs.some(({ id, state }) => id === runId && state === 'running')) {
        this.dropFollowUp(runId);
      }
    }
  }

  private dropFollowUp(runId: string): void {
    this.followUps.get(runId)?.();
    this.followUps.delete(runId);
  }
}
