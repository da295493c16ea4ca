import { getAdapters } from "@/adapters/adapters";
import { closeDialog } from "@/stores/dialog.store";
import { loadPersistedStores, resetPersistedStores } from "@/stores/persistence";
import { type SessionEndReason, useSessionStore } from "@/stores/session.store";

import { persistOptions, queryClient } from "./queryClient";

const TOKEN_KEY = "session-token";

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    getAdapters().secureStorage.getItem(TOKEN_KEY),
    loadPersistedStores(),
  ]);
  useSessionStore.setState({ token });
}

export async function startSession(token: string): Promise<void> {
  await getAdapters().secureStorage.setItem(TOKEN_KEY, token);
  queryClient.removeQueries();
  useSessionStore.setState({ token, endReason: null });
}

/** Removes everything that the app cached or scheduled for the member. */
export async function endSession(endReason: SessionEndReason | null): Promise<void> {
  const { secureStorage, notifications, files } = getAdapters();
  useSessionStore.setState({ token: null, endReason });
  closeDialog();
  queryClient.clear();
  resetPersistedStores();
  await Promise.all([
    secureStorage.removeItem(TOKEN_KEY),
    persistOptions.persister.removeClient(),
    notifications.cancelAll(),
    files.removeAllDownloads(),
  ]);
}
