import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_LEDGER } from '../../core/ledger/changes';
import type { Snapshot } from '../../services/timekeeper/Timekeeper';

const initialState: Snapshot = {
  timers: [],
  ledger: EMPTY_LEDGER,
  obstacles: [],
  saveFailed: false,
  armFailed: false,
};

/** Timers and runs, as the timekeeper last published them. */
export const factsSlice = createSlice({
  name: 'facts',
  initialState,
  reducers: {
    factsPublished: (_, { payload }: PayloadAction<Snapshot>) => payload,
  },
});

export const { factsPublished } = factsSlice.actions;
