import { useMutation } from "@tanstack/react-query";

import { navigationRef, openTab } from "@/navigation/stack";
import type { NotificationLink, NotificationTarget } from "@/services/generated/api";
import { notificationsApi } from "@/services/notifications.api";

/** Without an id, a target that shows one row opens the tab that lists such rows. */
const SCREEN_OPENERS: Record<NotificationTarget, (id: string | null) => void> = {
  gathering: (id) =>
    id ? navigationRef.navigate("Gathering", { gatheringId: id }) : openTab({ screen: "Agenda" }),
  guestList: (id) =>
    id ? navigationRef.navigate("GuestList", { gatheringId: id }) : openTab({ screen: "Agenda" }),
  connection: (id) =>
    id
      ? navigationRef.navigate("Connection", { connectionId: id })
      : openTab({ screen: "Connections", params: { page: "connections" } }),
  listingResponses: () => openTab({ screen: "Connections", params: { page: "responses" } }),
  voicemail: () => openTab({ screen: "Connections", params: { page: "voicemail" } }),
  signal: () => openTab({ screen: "Signal" }),
  safetyKit: () => navigationRef.navigate("SafetyKit"),
};

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  // A failure needs no message: the notification only stays unread.
  const markRead = useMutation({
    mutationFn: notificationsApi.markRead,
    meta: { showsErrorInline: true },
  });
  return ({ target, targetId }) => {
    SCREEN_OPENERS[target](targetId);
    markRead.mutate({ target, targetId });
  };
}
