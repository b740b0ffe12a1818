import * as v from 'valibot';
import type { KeyValueStorage } from '../services/Services';
import { newId } from '../utils/newId';

const FORMAT_VERSION = 1;
const SET_ASIDE_PREFIX = 'unreadable:';

export type VersionedStore = ReturnType<typeof createVersionedStore>;

/** Stores JSON values with their format version. A failed read or write rejects. */
export const createVersionedStore = (storage: KeyValueStorage) => {
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  /** Moves the text where no later save can overwrite it. */
  const setAside = async (key: string, text: string): Promise<void> => {
    await storage.setItem(`${SET_ASIDE_PREFIX}${key}:${newId()}`, text);
    await storage.removeItem(key);
  };

  return {
    /** Every readable value whose key has the prefix. The others are set aside. */
    async readAll<T>(
      prefix: string,
      schema: v.GenericSchema<unknown, T>,
    ): Promise<T[]> {
      const envelope = v.pipe(
        v.string(),
        v.parseJson(),
        v.object({ version: v.literal(FORMAT_VERSION), data: schema }),
      );
      const values: T[] = [];
      for (const [key, text] of Object.entries(
        await storage.getMany(await keysUnder(prefix)),
      )) {
        const result = v.safeParse(envelope, text, { abortEarly: true });
        if (result.success) {
          values.push(result.output.data);
        } else if (text !== null) {
          await setAside(key, text);
        }
      }
      return values;
    },

    write: (key: string, data: unknown): Promise<void> =>
      storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })),

    remove: (key: string): Promise<void> => storage.removeItem(key),

    countSetAside: async (): Promise<number> =>
      (await keysUnder(SET_ASIDE_PREFIX)).length,
  };
};
