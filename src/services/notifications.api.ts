import type { NotificationLink } from "./generated/api";
import { request } from "./http";

export const notificationsApi = {
  list: (cursor?: string) => request("get", "/notifications", { query: { cursor } }),
  countUnread: () => request("get", "/notifications/unread-count", {}),
  markRead: (body: NotificationLink) => request("post", "/notifications/read", { body }),
  markAllRead: () => request("post", "/notifications/read-all", {}),
};
