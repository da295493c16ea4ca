import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";

import { navigationRef } from "@/navigation/stack";
import { subscribeToCalls } from "@/services/calls/events";
import { useCallStore } from "@/stores/call.store";
import { closeDialog } from "@/stores/dialog.store";

function openCallScreen() {
  if (!navigationRef.isReady()) return;
  Keyboard.dismiss();
  closeDialog();
  navigationRef.navigate("Call");
}

/** Listens for calls, and opens the call screen over whatever is on screen. */
export function CallHost() {
  const { t } = useTranslation();

  useEffect(() => subscribeToCalls(), []);

  useEffect(
    () =>
      useCallStore.subscribe(({ call }, { call: previousCall }) => {
        if (!call || call.status === previousCall?.status) return;
        // A missed call reopens a hidden call screen, to offer "Leave message".
        if (["incoming", "preparing", "missed"].includes(call.status)) openCallScreen();
        AccessibilityInfo.announceForAccessibility(
          call.status === "incoming" || call.status === "active"
            ? t(`calls.activity.${call.status}`, { alias: call.alias })
            : t(`calls.status.${call.status}`),
        );
      }),
    [t],
  );

  return null;
}
