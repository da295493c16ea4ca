import { useMutation, useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";

import { getAdapters } from "@/adapters/adapters";

/** `permission` is undefined until read. It is read again on returning to the app. */
export function useNotificationPermission() {
  const { data } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => getAdapters().notifications.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => getAdapters().notifications.requestPermission(),
  });
  // Android reports "denied" before its first prompt too, so only a request tells the two apart.
  const mayBeUnrequested = Platform.OS === "android" && !request.isSuccess;
  return { permission: data === "denied" && mayBeUnrequested ? "undetermined" : data, request };
}
