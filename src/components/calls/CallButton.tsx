import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { placeCall } from "@/services/calls/actions";
import { getLiveCall, type Peer } from "@/stores/call.store";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

interface CallButtonProps {
  connectionId: string;
  peer: Peer;
  variant: "icon" | "call" | "callBack";
}

export function CallButton({ connectionId, peer: { id, alias }, variant }: CallButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !useIsRealtimeAvailable();

  async function handlePress() {
    const startCall = () => void placeCall(connectionId, { id, alias });
    if (getLiveCall()) navigation.navigate("Call");
    else if (await getAdapters().callAudio.hasMicrophonePermission()) startCall();
    else {
      showDialog({
        title: t("calls.microphonePrompt.title", { alias }),
        message: t("calls.microphonePrompt.message"),
        actions: [
          { label: t("calls.microphonePrompt.confirm"), tone: "primary", onPress: startCall },
        ],
      });
    }
  }

  const shared = { onPress: () => void handlePress(), isDisabled };
  const label = t("calls.callAlias", { alias });
  if (variant === "icon") {
    return <IconButton {...shared} icon="phone" tone="primary" label={label} />;
  }
  if (variant === "call") {
    return <Button {...shared} icon="phone" label={t("calls.call")} accessibilityLabel={label} />;
  }
  return (
    <Button
      {...shared}
      icon="phone"
      tone="secondary"
      isCompact
      isFlexible
      label={t("calls.callBack")}
      accessibilityLabel={`${t("calls.callBack")}, ${alias}`}
    />
  );
}
