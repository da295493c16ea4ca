import { useQuery } from "@tanstack/react-query";

import { notificationsApi } from "@/services/notifications.api";

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: ["unread-notification-count"],
    queryFn: notificationsApi.countUnread,
  });
  return data?.count ?? 0;
}
