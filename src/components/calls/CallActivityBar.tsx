import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Call, isCallLive, useCallStore } from "@/stores/call.store";

import { CallTimer } from "./CallTimer";
import { ActivityBar } from "../ui/ActivityBar";

function selectActivity({ acceptedAt, isIncoming }: Call) {
  if (acceptedAt !== undefined) return "active";
  return isIncoming ? "incoming" : "outgoing";
}

export function CallActivityBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCallStore((state) => state.call);
  if (!call || !isCallLive(call)) return null;
  return (
    <ActivityBar
      icon="phone-call"
      tone="primary"
      label={t(`calls.activity.${selectActivity(call)}`, { alias: call.peer.alias })}
      onPress={() => navigation.navigate("Call")}
    >
      {call.acceptedAt !== undefined && (
        <CallTimer acceptedAt={call.acceptedAt} variant="mono" color="onPrimary" />
      )}
    </ActivityBar>
  );
}
