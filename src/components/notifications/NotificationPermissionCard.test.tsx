import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import type { NotificationPermission } from "@/adapters/notifications";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { NotificationPermissionCard } from "./NotificationPermissionCard";

/** What Notifee reports before the first prompt. */
const INITIAL_PERMISSION = Platform.OS === "android" ? "denied" : "undetermined";

function renderCard(promptResult: NotificationPermission) {
  const { getPermission, requestPermission } = jest.mocked(getAdapters().notifications);
  getPermission.mockResolvedValue(INITIAL_PERMISSION);
  requestPermission.mockImplementation(async () => {
    getPermission.mockResolvedValue(promptResult);
    return promptResult;
  });
  renderScreen(NotificationPermissionCard);
}

test("the permission is explained before it is requested", async () => {
  renderCard("granted");

  expect(await screen.findByText("Hear about it in time")).toBeOnTheScreen();
  expect(getAdapters().notifications.requestPermission).not.toHaveBeenCalled();
});

test("the card disappears once the permission is granted", async () => {
  renderCard("granted");

  await pressButton("Turn on notifications");

  await waitFor(() => expect(screen.queryByRole("button")).toBeNull());
});

test("a refusal links to the system settings", async () => {
  renderCard("denied");
  await pressButton("Turn on notifications");

  await pressButton("Open settings");

  expect(getAdapters().system.openAppSettings).toHaveBeenCalled();
});

test("exact alarms are not asked for where a late notification is harmless", async () => {
  jest.mocked(getAdapters().notifications.canScheduleExactly).mockResolvedValue(false);
  renderCard("granted");

  await pressButton("Turn on notifications");

  await waitFor(() => expect(screen.queryByRole("button")).toBeNull());
});
