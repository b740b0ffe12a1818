import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TONE } from '../../constants/tones';
import type { Preferences } from '../../types/preferences';

const defaults: Preferences = {
  defaultTone: DEFAULT_TONE,
  keepAwake: true,
  askedForNotifications: false,
  setAsideSeen: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { values: defaults, saveFailed: false },
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state.values, payload);
    },
    preferencesWritten(
      state,
      { payload }: PayloadAction<{ succeeded: boolean }>,
    ) {
      state.saveFailed = !payload.succeeded;
    },
  },
});

export const { preferencesChanged, preferencesWritten } =
  preferencesSlice.actions;
