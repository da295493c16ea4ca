import { getAdapters } from "@/adapters/adapters";
import { useMuteStore } from "@/stores/mute.store";

import { presentNotification, replaceReminders } from "./notifications";

const HOUR_MS = 3_600_000;
const NOTIFICATION = {
  id: "one",
  title: "Hello",
  body: "There",
  channel: "updates",
  data: { target: "signal" },
} as const;

test("a notification is dropped while muted", async () => {
  useMuteStore.setState({ mutedUntil: Date.now() + HOUR_MS });

  await presentNotification(NOTIFICATION);

  expect(getAdapters().notifications.show).not.toHaveBeenCalled();
});

test("an urgent notification is shown while muted", async () => {
  useMuteStore.setState({ mutedUntil: Date.now() + HOUR_MS });

  await presentNotification({ ...NOTIFICATION, isUrgent: true });

  expect(getAdapters().notifications.show).toHaveBeenCalledTimes(1);
});

test("a reminder due after the mute ends is still scheduled", async () => {
  useMuteStore.setState({ mutedUntil: Date.now() + HOUR_MS });

  await replaceReminders("agenda", [{ ...NOTIFICATION, scheduledAt: Date.now() + 2 * HOUR_MS }]);

  expect(getAdapters().notifications.schedule).toHaveBeenCalledTimes(1);
});

test("replacing a group's reminders cancels only that group's", async () => {
  const { notifications } = getAdapters();
  jest.mocked(notifications.listScheduledIds).mockResolvedValue(["agenda:old", "safety:plan"]);

  await replaceReminders("agenda", []);

  expect(jest.mocked(notifications.cancel).mock.calls).toEqual([["agenda:old"]]);
});
