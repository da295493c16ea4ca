import { useMutation, useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import type { NotificationPermission } from "@/adapters/notifications";

/** "inexactAlarms" is granted, but Android may deliver a scheduled notification minutes late. */
type NotificationStatus = NotificationPermission | "inexactAlarms";

async function getNotificationStatus(): Promise<NotificationStatus> {
  const { notifications } = getAdapters();
  const permission = await notifications.getPermission();
  if (permission !== "granted") return permission;
  return (await notifications.canScheduleExactly()) ? "granted" : "inexactAlarms";
}

/** `status` is undefined until read. It is read again on returning to the app. */
export function useNotificationPermission() {
  const { data } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: getNotificationStatus,
    networkMode: "always",
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => getAdapters().notifications.requestPermission(),
  });
  // Android reports "denied" before its first prompt too, so only a request tells the two apart.
  const mayBeUnrequested = Platform.OS === "android" && !request.isSuccess;
  return { status: data === "denied" && mayBeUnrequested ? "undetermined" : data, request };
}
