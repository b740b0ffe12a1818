import { DAY, EVERY_DAY, WEEK } from '../../constants/time';
import type { Alert, AlertRepeat, PhoneLimits } from '../../types/alert';
import type { Ledger, Occurrence } from '../../types/ledger';
import type { Timer } from '../../types/timer';
import { take, takeWhile } from '../../utils/lists';
import { scheduledRun } from '../schedules/admission';
import { isStillToStart, markOf, startsAfter } from '../schedules/marks';
import { occurrencesAfter } from '../schedules/occurrences';
import { startAlert } from './content';

export const REPEAT_PERIOD: Record<AlertRepeat, number> = {
  daily: DAY,
  weekly: WEEK,
};

/** Longer than the month for which the app may stay closed. */
const LOOK_AHEAD_WEEKS = 6;

/** The notifications that ring one strand of a schedule: all its days, or one weekday. */
export interface Cover {
  alerts: Alert[];
  /** The strand goes on after its alerts. */
  runsOut?: boolean;
  /** To use instead if there is room: one-shots up to a clock change, then the repeat. */
  bridge?: Alert[];
}

type Marks = Ledger['marks'];

const repeatOf = ({ schedule }: Timer): AlertRepeat =>
  schedule.weekdays.length === EVERY_DAY.length ? 'daily' : 'weekly';

const weeklyStrands = (timer: Timer): Timer[] =>
  timer.schedule.weekdays.map(day => ({
    ...timer,
    schedule: { ...timer.schedule, weekdays: [day] },
  }));

const oneShots = (timer: Timer, starts: Occurrence[]): Alert[] =>
  starts.map(start => startAlert(scheduledRun(timer, start)));

const repeating = (strand: Timer, first: Occurrence): Alert => {
  const { timeOfDay, weekdays } = strand.schedule;
  return {
    ...startAlert(scheduledRun(strand, first)),
    key: `${strand.id}#${weekdays.join('')}T${timeOfDay}`,
    repeat: repeatOf(strand),
    run: { timeOfDay, weekdays },
  };
};

const lookAhead = (
  occurrences: Iterable<Occurrence>,
  from: number,
): Occurrence[] =>
  takeWhile(
    occurrences,
    ({ at }, index) => index === 0 || at <= from + LOOK_AHEAD_WEEKS * WEEK,
  );

/** Such a repeat can't leave out a date, or ring a time that a clock change skips or doubles. */
const coverByLocalTime = (
  strand: Timer,
  marks: Marks,
  from: number,
): Cover[] => {
  const mark = markOf(strand, marks);
  const ahead = lookAhead(occurrencesAfter(strand.schedule, from), from);
  if (ahead.every(start => !start.irregular && isStillToStart(mark, start))) {
    return [{ alerts: [repeating(strand, ahead[0])] }];
  }
  if (repeatOf(strand) === 'daily') {
    return weeklyStrands(strand).flatMap(weekly =>
      coverByLocalTime(weekly, marks, from),
    );
  }
  const starts = take(startsAfter(strand, marks, from), LOOK_AHEAD_WEEKS);
  return [{ alerts: oneShots(strand, starts), runsOut: true }];
};

/** Such a repeat can begin on any date, but slips once the starts aren't a period apart. */
const coverByFixedPeriod = (
  strand: Timer,
  marks: Marks,
  from: number,
): Cover[] => {
  const starts = lookAhead(startsAfter(strand, marks, from), from);
  const period = REPEAT_PERIOD[repeatOf(strand)];
  const steadyFrom = starts
    .map(({ at }, index) => index > 0 && at - starts[index - 1].at !== period)
    .lastIndexOf(true);
  const alerts = [repeating(strand, starts[0])];
  if (steadyFrom < 0) {
    return [{ alerts }];
  }
  const bridge = [
    ...oneShots(strand, starts.slice(0, steadyFrom)),
    repeating(strand, starts[steadyFrom]),
  ];
  return [{ alerts, bridge }];
};

/** How the phone can ring the timer's starts after `from`, before any budget is applied. */
export const startCover = (
  timer: Timer,
  marks: Marks,
  from: number,
  repeats: PhoneLimits['repeats'],
): Cover[] => {
  if (timer.schedule.mode === 'once') {
    return [{ alerts: oneShots(timer, [...startsAfter(timer, marks, from)]) }];
  }
  const cover = repeats === 'localTime' ? coverByLocalTime : coverByFixedPeriod;
  const strands = repeatOf(timer) === 'daily' ? [timer] : weeklyStrands(timer);
  return strands.flatMap(strand => cover(strand, marks, from));
};
