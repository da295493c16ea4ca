import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";

import { getAdapters } from "@/adapters/adapters";
import type { NotificationData } from "@/adapters/notifications";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { notificationTargetValues } from "@/services/generated/api";
import { presentNotification } from "@/services/notifications";

/** Shows the server's notifications on the device, and opens the screen of a pressed one. */
export function NotificationHost() {
  const openNotification = useOpenNotification();

  useSocketEvent("notification:new", ({ title, body, data }) => {
    presentNotification({
      id: randomUUID(),
      title,
      body,
      channel: "updates",
      data: { target: data.target ?? "", targetId: data.targetId },
    }).catch(getAdapters().crashReporter.recordError);
  });

  const handlePress = useEffectEvent((data: NotificationData) => {
    const target = notificationTargetValues.find((value) => value === data.target);
    // Calls and the safety kit have local targets, and their own listeners.
    if (target) openNotification({ target, targetId: data.targetId ?? null });
  });
  useEffect(() => getAdapters().notifications.addPressListener((data) => handlePress(data)), []);

  return null;
}
