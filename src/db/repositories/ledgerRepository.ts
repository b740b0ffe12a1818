import { EMPTY_LEDGER } from '../../core/ledger/changes';
import type { Ledger } from '../../types/ledger';
import type { TimerCopy } from '../../types/timer';
import { succeeds } from '../../utils/queues';
import type { VersionedStore } from '../versionedStore';
import { storedLedgerSchema, timerCopySchema } from './ledgerSchema';

const LEDGER_KEY = 'runs';
const COPY_PREFIX = 'copy:';

const withCopyIds = <T extends { timer: TimerCopy }>(items: T[]) =>
  items.map(({ timer, ...rest }) => ({ ...rest, copyId: timer.copyId }));

const byCopyId = (copies: TimerCopy[]) =>
  new Map(copies.map(copy => [copy.copyId, copy]));

/** The run list, with each timer copy under a key of its own so that the list stays small. */
export const createLedgerRepository = (store: VersionedStore) => {
  let storedCopyIds = new Set<string>();

  return {
    async load(): Promise<Ledger> {
      const [[stored], copyList] = await Promise.all([
        store.readAll(LEDGER_KEY, storedLedgerSchema),
        store.readAll(COPY_PREFIX, timerCopySchema),
      ]);
      const copies = byCopyId(copyList);
      storedCopyIds = new Set(copies.keys());
      if (!stored) {
        return EMPTY_LEDGER;
      }
      const withCopies = <T extends { copyId: string }>(items: T[]) =>
        items.flatMap(({ copyId, ...rest }) => {
          const timer = copies.get(copyId);
          return timer ? [{ ...rest, timer }] : [];
        });
      return {
        ...stored,
        runs: withCopies(stored.runs).filter(
          run => run.currentIndex in run.timer.intervals,
        ),
        missed: withCopies(stored.missed),
        dueTasks: withCopies(stored.dueTasks),
      };
    },

    /** Copies are written before the list names them, and removed after it has stopped to. */
    async save(ledger: Ledger): Promise<void> {
      const { runs, missed, dueTasks } = ledger;
      const copies = byCopyId(
        [...runs, ...missed, ...dueTasks].map(({ timer }) => timer),
      );
      for (const [copyId, copy] of copies) {
        if (!storedCopyIds.has(copyId)) {
          await store.write(COPY_PREFIX + copyId, copy);
          storedCopyIds.add(copyId);
        }
      }
      await store.write(LEDGER_KEY, {
        ...ledger,
        runs: withCopyIds(runs),
        missed: withCopyIds(missed),
        dueTasks: withCopyIds(dueTasks),
      });
      for (const copyId of [...storedCopyIds].filter(id => !copies.has(id))) {
        // A copy that can't be removed now is found again at the next launch.
        storedCopyIds.delete(copyId);
        await succeeds(() => store.remove(COPY_PREFIX + copyId));
      }
    },
  };
};
