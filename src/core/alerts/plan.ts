import { HOUR, WEEK } from '../../constants/time';
import type { Alert, PhoneLimits } from '../../types/alert';
import type { Facts } from '../../types/ledger';
import type { Run, RunMoment } from '../../types/run';
import { dropWhile, firstOf, take } from '../../utils/lists';
import { momentsAhead } from '../runs/moments';
import { isActive } from '../runs/position';
import { isScheduled } from '../schedules/marks';
import { askToOpenOnLast, momentAlert, warningAlert } from './content';
import { forecast } from './forecast';
import { planStarts } from './planStarts';
import { startCover } from './startCover';

const SLOTS_KEPT_FOR_RUNS = 10;

/** A long workout loses its warnings before its boundaries. */
const rank = ({ at, kind }: Alert): number =>
  kind === 'warning' ? at + HOUR : at;

const nextMoment = (run: Run, from: number): RunMoment[] => {
  const moment = firstOf(dropWhile(momentsAhead(run), ({ at }) => at <= from));
  return moment ? [{ run, moment }] : [];
};

/** More happens to the run afterwards without a tap. */
const goesOn = ({ run, moment }: RunMoment): boolean =>
  moment.state === 'running' ||
  (moment.state === 'waiting' && run.stopsAt !== null);

/** Run alerts in order of priority, and those of them that aren't their run's last. */
const rankRunAlerts = (
  facts: Facts,
  now: number,
  from: number,
  budget: number,
) => {
  const next = facts.ledger.runs.flatMap(run => nextMoment(run, from));
  const ahead = dropWhile(
    forecast(facts, now),
    ({ moment }) => moment.at <= from,
  );
  const later = take(ahead, budget + 1).filter(
    ({ run, moment }) =>
      !next.some(other => other.run === run && other.moment.at === moment.at),
  );
  const events = [...next, ...later];
  const boundaries = events.map(momentAlert);
  const warnings = events
    .flatMap(event => warningAlert(event) ?? [])
    .filter(({ at }) => at > from);
  return {
    ranked: [
      ...boundaries.slice(0, next.length),
      ...[...boundaries.slice(next.length), ...warnings].sort(
        (a, b) => rank(a) - rank(b),
      ),
    ],
    unfinished: new Set(boundaries.filter((_, index) => goesOn(events[index]))),
  };
};

/** Asks to open the app at the end of each run that is cut short, and at the end of all cover. */
const flagEndsOfCover = (
  ranked: Alert[],
  slots: number,
  unfinished: Set<Alert>,
): Alert[] => {
  const isBoundary = ({ kind }: Alert) => kind !== 'warning';
  const armed = ranked.slice(0, slots);
  const boundaries = armed.filter(isBoundary);
  const lastOfEachRun = new Map(boundaries.map(alert => [alert.run, alert]));
  const ends = [...lastOfEachRun.values()].filter(
    alert =>
      unfinished.has(alert) ||
      (alert === boundaries.at(-1) && ranked.slice(slots).some(isBoundary)),
  );
  return armed.flatMap(alert =>
    ends.includes(alert) ? askToOpenOnLast([alert]) : alert,
  );
};

/**
 * The notifications that should be pending, for facts advanced to `now`. Those up to `from` are
 * left to the open app. Slots go to schedule starts, each run's next boundary, then the nearest.
 */
export const planAlerts = (
  facts: Facts,
  now: number,
  { budget, repeats }: Pick<PhoneLimits, 'budget' | 'repeats'>,
  from = now,
): Alert[] => {
  const { runs, marks } = facts.ledger;
  const { ranked, unfinished } = rankRunAlerts(facts, now, from, budget);
  const keptForRuns = Math.max(
    SLOTS_KEPT_FOR_RUNS,
    runs.filter(isActive).length,
  );
  const starts = planStarts(
    facts.timers
      .filter(isScheduled)
      .map(timer => startCover(timer, marks, from, repeats)),
    {
      most: Math.max(0, budget - keptForRuns),
      uncontested: budget - ranked.filter(({ at }) => at <= now + WEEK).length,
    },
    from,
  );
  return [
    ...starts,
    ...flagEndsOfCover(ranked, budget - starts.length, unfinished),
  ];
};
