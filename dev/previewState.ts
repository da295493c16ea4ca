/** The simulated device. It lives in sessionStorage, so each browser tab is a separate phone. */
import type { Coordinates, LocationPermission } from "@/adapters/location";
import type { LocalNotification, NotificationPermission } from "@/adapters/notifications";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { POSITIONS } from "./positions";

export interface PreviewState {
  apiUrl: string;
  position: Coordinates;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** What the dialer, the SMS composer, the share sheet and the like were given, newest first. */
  systemActions: string[];
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { time: number })[];
}

export const usePreviewState = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000",
      position: POSITIONS.Kreuzberg,
      locationPermission: "precise",
      notificationPermission: "granted",
      systemActions: [],
      shownNotifications: [],
      scheduledNotifications: [],
    }),
    { name: "preview", storage: createJSONStorage(() => sessionStorage) },
  ),
);

// The panel and the app's frame are two documents that share the tab's storage.
window.addEventListener("storage", ({ key }) => {
  if (key === "preview") void usePreviewState.persist.rehydrate();
});

export async function recordSystemAction(description: string): Promise<void> {
  usePreviewState.setState(({ systemActions }) => ({
    systemActions: [description, ...systemActions],
  }));
}
