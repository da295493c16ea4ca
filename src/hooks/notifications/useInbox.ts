import { useMutation } from "@tanstack/react-query";

import { notificationsApi } from "@/services/notifications.api";

import { usePagedQuery } from "../usePagedQuery";

export function useInbox() {
  return usePagedQuery({
    queryKey: ["notifications"],
    fetchPage: notificationsApi.list,
    isPersisted: true,
  });
}

export function useMarkAllRead() {
  return useMutation({ mutationFn: notificationsApi.markAllRead });
}
