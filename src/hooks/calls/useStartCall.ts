import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { placeCall } from "@/services/calls/actions";
import { getLiveCall, type Peer } from "@/stores/call.store";
import { showDialog } from "@/stores/dialog.store";

/**
 * Returns a function that places a call, after explaining the microphone if it is not allowed yet.
 * During a call it opens that call instead.
 */
export function useStartCall(): (connectionId: string, peer: Peer) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return async (connectionId, { id, alias }) => {
    if (getLiveCall()) return navigation.navigate("Call");
    const dial = () => void placeCall(connectionId, { id, alias });
    if (await getAdapters().callAudio.hasMicrophonePermission()) return dial();
    showDialog({
      title: t("calls.microphonePrompt.title", { alias }),
      message: t("calls.microphonePrompt.message"),
      actions: [{ label: t("calls.microphonePrompt.confirm"), tone: "primary", onPress: dial }],
    });
  };
}
