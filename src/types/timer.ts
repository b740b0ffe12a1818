import type { ToneId } from '../constants/tones';

export interface SoundScheme {
  startTone: ToneId;
  endTone: ToneId;
  warningTone: ToneId | null;
  warningLeadSec: number;
  countdownBeeps: number;
  vibrate: boolean;
}

export type TaskType = 'call' | 'sms' | 'email';

export interface Task {
  id: string;
  type: TaskType;
  trigger: 'start' | 'end';
  recipient: string;
  subject: string | null;
  body: string | null;
}

export interface Interval {
  id: string;
  name: string;
  durationSec: number;
  color: string;
  waitForTap: boolean;
  sound: SoundScheme;
  tasks: Task[];
}

export interface DailyRule {
  /** `HH:mm` on the phone's local clock. */
  timeOfDay: string;
  weekdays: number[];
}

export interface Schedule extends DailyRule {
  mode: 'none' | 'once' | 'daily';
  startAt: number | null;
  endTime: string | null;
  enabled: boolean;
  /** When it was last saved or switched on. Earlier starts are not made up. */
  armedAt: number;
  notificationIds: string[];
}

/** What a timer does when it runs; the part that is shared and copied. */
export interface TimerContent {
  name: string;
  color: string;
  repeatCount: number;
  intervals: Interval[];
}

export type TaskBlueprint = Omit<Task, 'id'>;

export interface IntervalBlueprint extends Omit<Interval, 'id' | 'tasks'> {
  tasks: TaskBlueprint[];
}

/** A timer's content before it has ids, as in a preset or a file. */
export interface Blueprint extends Omit<TimerContent, 'intervals'> {
  intervals: IntervalBlueprint[];
}

export interface Timer extends TimerContent {
  id: string;
  isQuick: boolean;
  quickOrder: number | null;
  sourcePresetId: string | null;
  createdAt: number;
  updatedAt: number;
  schedule: Schedule;
}

/** A timer as it stood when a run began. Later edits don't reach it. */
export interface TimerCopy extends TimerContent {
  id: string;
  copyId: string;
}
