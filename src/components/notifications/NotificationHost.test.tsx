import { act, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import type { NotificationData } from "@/adapters/notifications";
import { getSocket } from "@/services/socket";
import { useMuteStore } from "@/stores/mute.store";
import { fakeServer } from "@/testing/fakeServer";
import { renderScreen } from "@/testing/renderScreen";

import { NotificationHost } from "./NotificationHost";

const PUSH = { title: "You’re in", body: "You have a seat.", data: { target: "signal" } };

async function receivePush() {
  const listeners = getSocket().listeners("notification:new");
  await act(async () => listeners.forEach((listener) => listener(PUSH)));
}

async function pressNotification(data: NotificationData) {
  const { calls } = jest.mocked(getAdapters().notifications.addPressListener).mock;
  await act(async () => calls.forEach(([listener]) => listener(data)));
}

const createTabRoute = (screen: string, params?: object) => ({
  name: "Tabs",
  params: { screen, params },
  pop: true,
});

test("a server notification is shown on the device", async () => {
  renderScreen(NotificationHost);

  await receivePush();

  expect(getAdapters().notifications.show).toHaveBeenCalledWith(expect.objectContaining(PUSH));
});

test("a server notification is not shown while muted", async () => {
  useMuteStore.setState({ mutedUntil: Date.now() + 60_000 });
  renderScreen(NotificationHost);

  await receivePush();

  expect(getAdapters().notifications.show).not.toHaveBeenCalled();
});

test.each([
  ["gathering", { name: "Gathering", params: { gatheringId: "row-id" } }],
  ["guestList", { name: "GuestList", params: { gatheringId: "row-id" } }],
  ["connection", { name: "Connection", params: { connectionId: "row-id" } }],
  ["listingResponses", createTabRoute("Connections", { page: "responses" })],
  ["voicemail", createTabRoute("Connections", { page: "voicemail" })],
  ["signal", createTabRoute("Signal")],
  ["safetyKit", { name: "SafetyKit" }],
])("a press on target %s opens its screen", async (target, expectedRoute) => {
  fakeServer.reply("POST /notifications/read");
  const { onNavigate } = renderScreen(NotificationHost);

  await pressNotification({ target, targetId: "row-id" });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(expectedRoute));
});

test("a press on an unknown target is ignored", async () => {
  const { onNavigate } = renderScreen(NotificationHost);

  await pressNotification({ target: "simulatedCall" });

  expect(onNavigate).not.toHaveBeenCalled();
});
