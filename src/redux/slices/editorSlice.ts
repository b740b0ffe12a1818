import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TONE } from '../../constants/tones';
import { blankInterval, blankTimer } from '../../core/timers/create';
import type {
  Interval,
  Schedule,
  SoundScheme,
  Task,
  Timer,
} from '../../types/timer';
import { upsert, without } from '../../utils/lists';

/** The drafts that the nested editor screens share, each beside what it was when opened. */
const initialState = () => {
  const timer = blankTimer();
  const interval = blankInterval(0, DEFAULT_TONE);
  return { timer, openedTimer: timer, interval, openedInterval: interval };
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    timerOpened(state, { payload }: PayloadAction<Timer>) {
      state.timer = state.openedTimer = payload;
    },
    timerEdited(state, { payload }: PayloadAction<Partial<Timer>>) {
      Object.assign(state.timer, payload);
    },
    scheduleEdited(state, { payload }: PayloadAction<Partial<Schedule>>) {
      Object.assign(state.timer.schedule, payload);
    },
    intervalOpened(state, { payload }: PayloadAction<Interval>) {
      state.interval = state.openedInterval = payload;
    },
    intervalEdited(state, { payload }: PayloadAction<Partial<Interval>>) {
      Object.assign(state.interval, payload);
    },
    intervalKept({ timer }, { payload }: PayloadAction<Interval>) {
      timer.intervals = upsert(timer.intervals, payload);
    },
    intervalInserted(
      { timer },
      { payload }: PayloadAction<{ interval: Interval; index: number }>,
    ) {
      timer.intervals.splice(payload.index, 0, payload.interval);
    },
    intervalMoved(
      { timer },
      { payload }: PayloadAction<{ from: number; to: number }>,
    ) {
      timer.intervals.splice(
        payload.to,
        0,
        ...timer.intervals.splice(payload.from, 1),
      );
    },
    intervalRemoved({ timer }, { payload }: PayloadAction<string>) {
      timer.intervals = without(timer.intervals, payload);
    },
    soundsEdited(
      { interval },
      { payload }: PayloadAction<Partial<SoundScheme>>,
    ) {
      Object.assign(interval.sound, payload);
    },
    taskKept({ interval }, { payload }: PayloadAction<Task>) {
      interval.tasks = upsert(interval.tasks, payload);
    },
    taskRemoved({ interval }, { payload }: PayloadAction<string>) {
      interval.tasks = without(interval.tasks, payload);
    },
  },
});

export const editor = editorSlice.actions;
