import type {
  LocalNotification,
  NotificationAdapter,
  NotificationData,
} from "@/adapters/notifications";

import { recordSystemAction, usePreviewState } from "../previewState";

const POLL_INTERVAL_MS = 500;

async function cancelNotification(id: string): Promise<void> {
  usePreviewState.setState((state) => ({
    shownNotifications: state.shownNotifications.filter((other) => other.id !== id),
    scheduledNotifications: state.scheduledNotifications.filter((other) => other.id !== id),
  }));
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await cancelNotification(notification.id);
  usePreviewState.setState((state) => ({
    shownNotifications: [notification, ...state.shownNotifications],
  }));
}

function showDueNotifications(): void {
  for (const notification of usePreviewState.getState().scheduledNotifications) {
    if (notification.time <= Date.now()) void showNotification(notification);
  }
}

/** Notifications appear in the dev panel, which posts a message when one is pressed. */
export function createBrowserNotifications(): NotificationAdapter {
  setInterval(showDueNotifications, POLL_INTERVAL_MS);
  return {
    getPermission: async () => usePreviewState.getState().notificationPermission,
    async requestPermission() {
      if (usePreviewState.getState().notificationPermission === "undetermined")
        usePreviewState.setState({ notificationPermission: "granted" });
      return usePreviewState.getState().notificationPermission;
    },
    show: showNotification,
    async schedule(notification, time) {
      await cancelNotification(notification.id);
      usePreviewState.setState((state) => ({
        scheduledNotifications: [
          ...state.scheduledNotifications,
          { ...notification, time: time.getTime() },
        ],
      }));
    },
    canScheduleExactly: async () => true,
    openAlarmSettings: () => recordSystemAction("Alarm settings"),
    listScheduledIds: async () =>
      usePreviewState.getState().scheduledNotifications.map(({ id }) => id),
    cancel: cancelNotification,
    async cancelAll() {
      usePreviewState.setState({ shownNotifications: [], scheduledNotifications: [] });
    },
    startRinging() {
      void recordSystemAction("Ringtone started");
      return () => void recordSystemAction("Ringtone stopped");
    },
    addPressListener(listener) {
      function handleMessage({ data }: MessageEvent<{ pressedNotification?: NotificationData }>) {
        if (data.pressedNotification) listener(data.pressedNotification);
      }
      window.addEventListener("message", handleMessage);
      return () => window.removeEventListener("message", handleMessage);
    },
  };
}
