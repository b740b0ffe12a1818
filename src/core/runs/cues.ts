import { SECOND } from '../../constants/time';
import type { ToneId } from '../../constants/tones';
import type { Cue, Run, RunMoment } from '../../types/run';
import { hasWarning } from './moments';
import { currentInterval, wholeSecondsLeft } from './position';

interface Signal {
  tone: ToneId | null;
  vibrate: boolean;
}

const cueOf = (run: Run, at: number, signals: Signal[]) => ({
  runId: run.id,
  at,
  sounds: signals
    .map(({ tone }) => tone)
    .filter(tone => tone !== null && tone !== 'silent'),
  vibrate: signals.some(({ vibrate }) => vibrate),
});

/** The end tone, then the start tone. */
export const momentCue = ({ run, moment }: RunMoment) => {
  const signals: Signal[] = [];
  if (moment.completed || moment.state === 'stopped') {
    const { endTone, vibrate } = run.timer.intervals[moment.step.index].sound;
    signals.push({ tone: endTone, vibrate });
  }
  if (moment.began) {
    const { startTone, vibrate } =
      run.timer.intervals[moment.began.index].sound;
    signals.push({ tone: startTone, vibrate });
  }
  return cueOf(run, moment.at, signals);
};

export const warningCue = ({ run, moment }: RunMoment) => {
  const { warningTone, vibrate } = run.timer.intervals[moment.step.index].sound;
  return moment.warningAt === null
    ? null
    : cueOf(run, moment.warningAt, [{ tone: warningTone, vibrate }]);
};

/** An interval's first second belongs to its start tone. */
const beepCount = (run: Run): number => {
  const { sound, durationSec } = currentInterval(run);
  return Math.min(sound.countdownBeeps, durationSec - 1);
};

/** The countdown beep of the second that the run is in. A warning takes its second's place. */
export const currentBeep = (
  run: Run,
  now: number,
): (Cue & { secondsLeft: number }) | null => {
  const interval = currentInterval(run);
  const secondsLeft = wholeSecondsLeft(run, now);
  const isWarning =
    hasWarning(interval) && interval.sound.warningLeadSec === secondsLeft;
  if (
    run.intervalEndsAt === null ||
    secondsLeft > beepCount(run) ||
    isWarning
  ) {
    return null;
  }
  const at = run.intervalEndsAt - secondsLeft * SECOND;
  return { runId: run.id, at, sounds: ['beep'], vibrate: false, secondsLeft };
};

export const nextBeepAt = (run: Run, now: number): number => {
  const secondsLeft = Math.min(beepCount(run), wholeSecondsLeft(run, now) - 1);
  return run.intervalEndsAt !== null && secondsLeft > 0
    ? run.intervalEndsAt - secondsLeft * SECOND
    : Infinity;
};
