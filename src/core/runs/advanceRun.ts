import type { Cue, Moment, Run } from '../../types/run';
import { momentCue, warningCue } from './cues';
import { momentsAhead } from './moments';
import { intervalMsLeft } from './position';
import { enterStep, halt } from './transitions';

interface AdvancedRun {
  run: Run;
  passed: Moment[];
  /** Only the latest: a late wake-up doesn't play a backlog. */
  cue: Cue | null;
}

/** After the clock is set back, the interval lasts no longer than its own length. */
const withReachableDeadline = (run: Run, now: number): Run => {
  const latest = now + intervalMsLeft(run, now);
  return run.intervalEndsAt !== null && run.intervalEndsAt > latest
    ? { ...run, intervalEndsAt: latest }
    : run;
};

const after = (run: Run, { at, step, began, state }: Moment): Run =>
  began ? enterStep(run, began, at) : halt(enterStep(run, step, at), state, at);

/** The run as it stands at `now`. It is the same object if nothing happened. */
export const advanceRun = (stored: Run, now: number): AdvancedRun => {
  let run = withReachableDeadline(stored, now);
  const passed: Moment[] = [];
  let warning: Cue | null = null;
  for (const moment of momentsAhead(run)) {
    if (moment.at > now) {
      warning = warningCue({ run, moment });
      break;
    }
    passed.push(moment);
  }

  const latest = passed.at(-1);
  run = latest ? after(run, latest) : run;
  if (warning && warning.at <= now) {
    return { run: { ...run, warned: true }, passed, cue: warning };
  }
  return {
    run,
    passed,
    cue: latest ? momentCue({ run, moment: latest }) : null,
  };
};
