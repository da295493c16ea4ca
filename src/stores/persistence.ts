import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getAdapters } from "@/adapters/adapters";
import type { KeyValueStorage } from "@/adapters/storage";

const registrations: { load: () => Promise<void> | void; reset: () => void }[] = [];

/** Looks the adapter up on each call, because stores are created before it is installed. */
export const cacheStorage: KeyValueStorage = {
  getItem: (key) => getAdapters().cacheStorage.getItem(key),
  setItem: (key, value) => getAdapters().cacheStorage.setItem(key, value),
  removeItem: (key) => getAdapters().cacheStorage.removeItem(key),
};

/** Creates a store that survives a restart and is reset at sign-out. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `store.${name}`,
      storage: createJSONStorage(() => cacheStorage),
      skipHydration: true,
    }),
  );
  registrations.push({
    load: () => store.persist.rehydrate(),
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(registrations.map(({ load }) => load()));
}

export function resetPersistedStores(): void {
  for (const { reset } of registrations) reset();
}
