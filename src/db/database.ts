import type { KeyValueStorage } from '../services/Services';
import { createLedgerRepository } from './repositories/ledgerRepository';
import { createPreferencesRepository } from './repositories/preferencesRepository';
import { createTimerRepository } from './repositories/timerRepository';
import { createVersionedStore } from './versionedStore';

export type Database = ReturnType<typeof createDatabase>;

export const createDatabase = (storage: KeyValueStorage) => {
  const store = createVersionedStore(storage);
  return {
    timers: createTimerRepository(store),
    ledger: createLedgerRepository(store),
    preferences: createPreferencesRepository(store),
    countSetAside: store.countSetAside,
  };
};
