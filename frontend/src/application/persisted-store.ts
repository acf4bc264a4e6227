import debounce from 'lodash.debounce';
import type { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { logged } from './log';
import { readStored } from './stored-json';

/** Settings that are stored as they change. One that cannot be stored still holds until the app closes. */
export function persistedStore<State>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
  writeEveryMs = 0,
): StoreApi<State> & { restore(): Promise<void> | void } {
  const write = (state: State): void =>
    void storage.set(key, JSON.stringify(state)).catch(logged('store settings'));
  const writeSoon = writeEveryMs > 0 ? debounce(write, writeEveryMs, { leading: true }) : write;
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: key,
      skipHydration: true,
      // The stored format is the bare state, without zustand's envelope.
      storage: {
        getItem: async () => ({
          state: (await readStored(storage.get(key), schema)) ?? schema.parse({}),
        }),
        setItem: (_key, { state }) => writeSoon(state),
        removeItem: storage.remove,
      },
    }),
  );
  return Object.assign(store, { restore: store.persist.rehydrate });
}
