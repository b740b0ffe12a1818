import type { Database } from '../db/database';
import type { Services } from '../services/Services';
import type { Timekeeper } from '../services/timekeeper/Timekeeper';

/** What thunks work with, as their third argument. */
export interface ThunkContext extends Services {
  database: Database;
  timekeeper: Timekeeper;
}
