import { getAdapters } from "@/adapters/adapters";
import { useAreaStore } from "@/stores/area.store";
import { showDialog, useDialogStore } from "@/stores/dialog.store";
import { useSessionStore } from "@/stores/session.store";
import { fakeServer } from "@/testing/fakeServer";

import { profileApi } from "./profile.api";
import { queryClient } from "./queryClient";
import { endSession, startSession } from "./session";

test("ending a session removes everything that was stored or scheduled", async () => {
  const { secureStorage, notifications, files } = getAdapters();
  await startSession("token");
  queryClient.setQueryData(["agenda"], "Graefestraße 71");
  useAreaStore.setState({ radiusKm: 25 });

  await endSession(null);

  expect(await secureStorage.getItem("session-token")).toBeNull();
  expect(queryClient.getQueryData(["agenda"])).toBeUndefined();
  expect(useAreaStore.getState().radiusKm).toBe(5);
  expect(notifications.cancelAll).toHaveBeenCalled();
  expect(files.removeAllDownloads).toHaveBeenCalled();
});

test("ending a session removes the offline cache from the device", async () => {
  const { cacheStorage } = getAdapters();
  await cacheStorage.setItem("query-cache", "Graefestraße 71");

  await endSession(null);

  expect(await cacheStorage.getItem("query-cache")).toBeNull();
});

test("ending a session closes the open dialog", async () => {
  showDialog({ title: "Block juniper?", actions: [] });

  await endSession("revoked");

  expect(useDialogStore.getState().dialog).toBeNull();
});

test("a refused token ends the session", async () => {
  fakeServer.refuse("GET /me", { code: "unauthenticated" });

  await expect(profileApi.getAccount()).rejects.toThrow("unauthenticated");

  expect(useSessionStore.getState()).toEqual({ token: null, endReason: "revoked" });
});

test("an unreachable server leaves the session alone", async () => {
  await expect(profileApi.getAccount()).rejects.toThrow("network");

  expect(useSessionStore.getState().token).toBe("test-token");
});
