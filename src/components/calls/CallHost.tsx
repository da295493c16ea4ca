import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { openCallScreen } from "@/navigation/openCallScreen";
import { subscribeToCalls } from "@/services/calls/events";
import { useCallStore } from "@/stores/call.store";

/** Listens for calls, and opens the call screen over whatever is on screen. */
export function CallHost() {
  const { t } = useTranslation();

  useEffect(() => subscribeToCalls(), []);

  useEffect(
    () =>
      useCallStore.subscribe(({ call }, { call: previousCall }) => {
        if (!call || call.status === previousCall?.status) return;
        // A missed call reopens a hidden call screen, to offer "Leave message".
        if (["incoming", "preparing", "missed"].includes(call.status)) openCallScreen("Call");
        AccessibilityInfo.announceForAccessibility(
          call.status === "incoming" || call.status === "active"
            ? t(`calls.activity.${call.status}`, { alias: call.peer.alias })
            : t(`calls.status.${call.status}`),
        );
      }),
    [t],
  );

  return null;
}
