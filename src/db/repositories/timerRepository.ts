import { timerSchema } from '../../core/timers/schema';
import type { Timer } from '../../types/timer';
import type { VersionedStore } from '../versionedStore';

const PREFIX = 'timer:';

export const createTimerRepository = (store: VersionedStore) => ({
  load: (): Promise<Timer[]> => store.readAll(PREFIX, timerSchema),
  save: (timer: Timer): Promise<void> => store.write(PREFIX + timer.id, timer),
  remove: (id: string): Promise<void> => store.remove(PREFIX + id),
});
