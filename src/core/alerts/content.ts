import type { Alert } from '../../types/alert';
import type { MissedStart } from '../../types/ledger';
import type { Run, RunMoment } from '../../types/run';
import type { TimerCopy } from '../../types/timer';
import { momentCue, warningCue } from '../runs/cues';
import { startMoment } from '../runs/moments';
import { tasksAt } from '../tasks/dueTasks';
import { digitsText } from '../wording/durations';
import { dotted, intervalName, roundText, taskPrompt } from '../wording/timers';

const alertBase = (runId: string, timer: TimerCopy, at: number) => ({
  key: `${runId}#${at}`,
  at,
  repeat: null,
  title: timer.name,
  color: timer.color,
  lastArmed: false,
  timerId: timer.id,
  run: runId,
  task: null,
});

/** A notification has one sound, so it takes the cue's first. */
const cueAlert = (
  run: Run,
  { at, sounds, vibrate }: ReturnType<typeof momentCue>,
) => ({
  ...alertBase(run.id, run.timer, at),
  tone: sounds.at(0) ?? ('silent' as const),
  vibrate,
});

const describe = ({ run, moment }: RunMoment): Pick<Alert, 'kind' | 'body'> => {
  const { step, began, completed, state } = moment;
  const done = `${intervalName(run.timer, step.index)} done`;
  if (began) {
    const length = digitsText(run.timer.intervals[began.index].durationSec);
    const next = dotted(
      `${intervalName(run.timer, began.index)}, ${length}`,
      roundText(run, began.repeat),
    );
    return completed
      ? { kind: 'boundary', body: `${done}. Now: ${next}` }
      : { kind: 'start', body: `Started: ${next}` };
  }
  if (state === 'waiting') {
    return { kind: 'halt', body: `${done}. Tap to continue` };
  }
  return {
    kind: 'halt',
    body: state === 'stopped' ? 'Stopped at its end time' : 'Finished',
  };
};

export const momentAlert = (event: RunMoment): Alert => {
  const [task] = tasksAt(event);
  const alert = {
    ...cueAlert(event.run, momentCue(event)),
    ...describe(event),
  };
  return task ? { ...alert, task, body: taskPrompt(task) } : alert;
};

export const startAlert = (run: Run): Alert =>
  momentAlert({ run, moment: startMoment(run, run.startedAt) });

export const warningAlert = ({ run, moment }: RunMoment): Alert | null => {
  const cue = warningCue({ run, moment });
  const { index } = moment.step;
  const { warningLeadSec } = run.timer.intervals[index].sound;
  return (
    cue && {
      ...cueAlert(run, cue),
      kind: 'warning',
      body: `${intervalName(run.timer, index)} ends in ${warningLeadSec} s`,
    }
  );
};

export const crowdedOutAlert = ({ id, timer, at }: MissedStart): Alert => {
  const { startTone, vibrate } = timer.intervals[0].sound;
  return {
    ...alertBase(id, timer, at),
    kind: 'start',
    body: 'Not started: too many running timers',
    tone: startTone,
    vibrate,
  };
};

/** Has the latest of the alerts ask the user to open the app. */
export const askToOpenOnLast = (alerts: Alert[]): Alert[] => {
  const lastAt = Math.max(...alerts.map(({ at }) => at));
  return alerts.map(alert =>
    alert.at === lastAt
      ? {
          ...alert,
          lastArmed: true,
          body: dotted(alert.body, 'Open Stagebell to keep the alerts coming'),
        }
      : alert,
  );
};
