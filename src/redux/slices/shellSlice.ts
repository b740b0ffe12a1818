import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShellState {
  storage: 'loading' | 'ready' | 'failed';
  /** How many stored values were unreadable and are kept aside. */
  setAsideCount: number;
  /** The latest toast. Each is a new object, so the same words can show twice. */
  toast: { text: string } | null;
  /** The run or missed entry that a notification press asks to see. */
  revealId: string | null;
}

const initialState: ShellState = {
  storage: 'loading',
  setAsideCount: 0,
  toast: null,
  revealId: null,
};

export const shellSlice = createSlice({
  name: 'shell',
  initialState,
  reducers: {
    storageLoaded(
      state,
      { payload }: PayloadAction<{ setAsideCount: number }>,
    ) {
      state.storage = 'ready';
      state.setAsideCount = payload.setAsideCount;
    },
    storageFailed(state) {
      state.storage = 'failed';
    },
    toastRaised(state, { payload }: PayloadAction<string>) {
      state.toast = { text: payload };
    },
    revealSet(state, { payload }: PayloadAction<string | null>) {
      state.revealId = payload;
    },
  },
});

export const { storageLoaded, storageFailed, toastRaised, revealSet } =
  shellSlice.actions;
