import { preferencesChanged } from '../slices/preferencesSlice';
import { storageFailed, storageLoaded } from '../slices/shellSlice';
import type { Thunk } from '../store';

/** Resolves to whether storage could be read. Until it can, nothing is saved or armed. */
export const loadStorage =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _, { database, timekeeper }) => {
    try {
      const [preferences] = await Promise.all([
        database.preferences.load(),
        timekeeper.load(),
      ]);
      const setAsideCount = await database.countSetAside();
      dispatch(preferencesChanged(preferences ?? {}));
      timekeeper.wake();
      dispatch(storageLoaded({ setAsideCount }));
      return true;
    } catch {
      dispatch(storageFailed());
      return false;
    }
  };
