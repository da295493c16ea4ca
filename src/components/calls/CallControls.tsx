import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import {
  acceptCall,
  declineCall,
  dismissFinishedCall,
  hangUpCall,
  setMuted,
  setSpeakerOn,
} from "@/services/calls/actions";
import { type Call, isCallLive } from "@/stores/call.store";

import { IncomingControls, LiveControls } from "./CallControlRows";
import { Button } from "../ui/Button";
import { Column } from "../ui/Stack";

function FinishedControls({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveMessage = () =>
    navigation.dispatch(
      StackActions.replace("LeaveMessage", {
        callId: call.id,
        connectionId: call.connectionId,
        peer: call.peer,
      }),
    );
  return (
    <Column gap="sm">
      {call.status === "missed" && (
        <Button
          icon="voicemail"
          tone="accent"
          label={t("calls.controls.leaveMessage")}
          onPress={leaveMessage}
        />
      )}
      {call.status === "microphoneRefused" && (
        <Button
          tone="accent"
          label={t("common.openSettings")}
          onPress={() => void getAdapters().system.openAppSettings()}
        />
      )}
      <Button tone="nightTranslucent" label={t("common.close")} onPress={dismissFinishedCall} />
    </Column>
  );
}

export function CallControls({ call }: { call: Call }) {
  if (!isCallLive(call)) return <FinishedControls call={call} />;
  if (call.status === "incoming") {
    return <IncomingControls onAccept={() => void acceptCall()} onDecline={declineCall} />;
  }
  return (
    <LiveControls
      isMuted={Boolean(call.isMuted)}
      isSpeakerOn={Boolean(call.isSpeakerOn)}
      onMuteChange={setMuted}
      onSpeakerChange={setSpeakerOn}
      onHangUp={hangUpCall}
    />
  );
}
