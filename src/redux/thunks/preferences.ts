import type { Preferences } from '../../types/preferences';
import { succeeds } from '../../utils/queues';
import {
  preferencesChanged,
  preferencesWritten,
} from '../slices/preferencesSlice';
import type { Thunk } from '../store';

export const changePreferences =
  (change: Partial<Preferences>): Thunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    dispatch(preferencesChanged(change));
    const succeeded = await succeeds(() =>
      database.preferences.save(getState().preferences.values),
    );
    dispatch(preferencesWritten({ succeeded }));
  };
