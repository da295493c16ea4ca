import { useMutation, useQuery } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";

type NotificationReadiness = "ready" | "notificationsOff" | "inexactAlarms";

async function getReadiness(): Promise<NotificationReadiness> {
  const { notifications } = getAdapters();
  if ((await notifications.getPermission()) !== "granted") return "notificationsOff";
  return (await notifications.canScheduleExactly()) ? "ready" : "inexactAlarms";
}

/** Whether the OS will deliver a notification on time. It is read again on returning to the app. */
export function useNotificationReadiness(): NotificationReadiness | undefined {
  return useQuery({
    queryKey: ["notification-readiness"],
    queryFn: getReadiness,
    networkMode: "always",
    staleTime: 0,
  }).data;
}

/** Prompts for the permission. Once the OS no longer prompts, opens the app's settings. */
export function useAllowNotifications() {
  return useMutation({
    async mutationFn() {
      const { notifications, system } = getAdapters();
      if ((await notifications.requestPermission()) !== "granted") await system.openAppSettings();
    },
  });
}

export function useAllowExactAlarms() {
  return useMutation({ mutationFn: () => getAdapters().notifications.openAlarmSettings() });
}
