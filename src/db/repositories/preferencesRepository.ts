import * as v from 'valibot';
import { toneSchema } from '../../core/timers/schema';
import type { Preferences } from '../../types/preferences';
import type { VersionedStore } from '../versionedStore';

const KEY = 'preferences';

const preferencesSchema = v.object({
  defaultTone: toneSchema,
  keepAwake: v.boolean(),
  askedForNotifications: v.boolean(),
  setAsideSeen: v.number(),
});

export const createPreferencesRepository = (store: VersionedStore) => ({
  load: async (): Promise<Preferences | undefined> =>
    (await store.readAll(KEY, preferencesSchema)).at(0),
  save: (preferences: Preferences): Promise<void> =>
    store.write(KEY, preferences),
});
