import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import {
  acceptCall,
  declineCall,
  dismissFinishedCall,
  hangUpCall,
  toggleMute,
  toggleSpeaker,
} from "@/services/calls/actions";
import { type Call, isCallLive } from "@/stores/call.store";

import { CallControl } from "./CallControl";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Stack";

function IncomingControls() {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <CallControl
        icon="phone-off"
        tone="hangUp"
        label={t("calls.controls.decline")}
        onPress={declineCall}
      />
      <CallControl
        icon="phone"
        tone="answer"
        label={t("calls.controls.accept")}
        onPress={() => void acceptCall()}
      />
    </Row>
  );
}

function LiveControls({ call }: { call: Call }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <CallControl
        icon="mic-off"
        label={t("calls.controls.mute")}
        isOn={Boolean(call.isMuted)}
        onPress={toggleMute}
      />
      <CallControl
        icon="phone-off"
        tone="hangUp"
        label={t("calls.controls.hangUp")}
        onPress={hangUpCall}
      />
      <CallControl
        icon="volume-2"
        label={t("calls.controls.speaker")}
        isOn={Boolean(call.isSpeakerOn)}
        onPress={toggleSpeaker}
      />
    </Row>
  );
}

function FinishedControls({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveMessage = () =>
    navigation.dispatch(
      StackActions.replace("LeaveMessage", { callId: call.id, alias: call.alias }),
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
          label={t("calls.controls.openSettings")}
          onPress={() => void getAdapters().system.openAppSettings()}
        />
      )}
      <Button
        tone="nightTranslucent"
        label={t("calls.controls.close")}
        onPress={dismissFinishedCall}
      />
    </Column>
  );
}

export function CallControls({ call }: { call: Call }) {
  if (call.status === "incoming") return <IncomingControls />;
  return isCallLive(call) ? <LiveControls call={call} /> : <FinishedControls call={call} />;
}
