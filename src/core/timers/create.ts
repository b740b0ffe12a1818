import { LIMITS } from '../../constants/limits';
import { SWATCHES } from '../../constants/palette';
import { EVERY_DAY } from '../../constants/time';
import type { ToneId } from '../../constants/tones';
import type {
  Blueprint,
  Interval,
  IntervalBlueprint,
  SoundScheme,
  Task,
  Timer,
} from '../../types/timer';
import { newId } from '../../utils/newId';

const { Blue, Orange, Green, Violet, Red, Teal, Pink, Amber } = SWATCHES;

/** Neighbours differ clearly, so a change of interval shows at a glance. */
const INTERVAL_COLORS = [Blue, Orange, Green, Violet, Red, Teal, Pink, Amber];

export const DEFAULT_TIMER_COLOR: string = Blue;
export const DEFAULT_WARNING_TONE: ToneId = 'pulse';

export const colorForPosition = (index: number): string =>
  INTERVAL_COLORS[index % INTERVAL_COLORS.length];

/** A name is one line. Tabs, line breaks and NULs come along with pasted or exported text. */
export const tidyName = (text: string): string =>
  text.replace(/\p{Cc}+/gu, ' ').trim();

export const shorten = (text: string, limit: number): string =>
  [...text].slice(0, limit).join('').trim();

export const defaultSounds = (defaultTone: ToneId): SoundScheme => ({
  startTone: 'rise',
  endTone: defaultTone,
  warningTone: null,
  warningLeadSec: 0,
  countdownBeeps: 0,
  vibrate: true,
});

export const blankTask = (): Task => ({
  id: newId(),
  type: 'call',
  trigger: 'end',
  recipient: '',
  subject: null,
  body: null,
});

export const blankInterval = (
  position: number,
  defaultTone: ToneId,
): Interval => ({
  id: newId(),
  name: '',
  durationSec: 0,
  color: colorForPosition(position),
  waitForTap: false,
  sound: defaultSounds(defaultTone),
  tasks: [],
});

export const duplicateInterval = (interval: IntervalBlueprint): Interval => ({
  ...interval,
  id: newId(),
  tasks: interval.tasks.map(task => ({ ...task, id: newId() })),
});

/** An unsaved timer with ids of its own, no schedule and no quick button. */
export const timerFrom = ({
  name,
  color,
  repeatCount,
  intervals,
}: Blueprint): Timer => ({
  id: newId(),
  name,
  color,
  repeatCount,
  intervals: intervals.map(duplicateInterval),
  isQuick: false,
  quickOrder: null,
  sourcePresetId: null,
  createdAt: 0,
  updatedAt: 0,
  schedule: {
    mode: 'none',
    startAt: null,
    timeOfDay: '07:00',
    weekdays: EVERY_DAY,
    endTime: null,
    enabled: true,
    armedAt: 0,
    notificationIds: [],
  },
});

export const blankTimer = (): Timer =>
  timerFrom({
    name: '',
    color: DEFAULT_TIMER_COLOR,
    repeatCount: 1,
    intervals: [],
  });

const COPY_SUFFIX = ' (copy)';

/** The copy has no schedule, or both would ring at once. */
export const duplicateOf = (timer: Timer): Timer => ({
  ...timerFrom(timer),
  name:
    shorten(timer.name, LIMITS.timerName - COPY_SUFFIX.length) + COPY_SUFFIX,
  sourcePresetId: timer.sourcePresetId,
});
