/** The rows of round controls that the real and the simulated call share. */
import { useTranslation } from "react-i18next";

import { CallControl } from "./CallControl";
import { Row } from "../ui/Stack";

interface IncomingControlsProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function IncomingControls({ onAccept, onDecline }: IncomingControlsProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <CallControl
        icon="phone-off"
        tone="hangUp"
        label={t("calls.controls.decline")}
        onPress={onDecline}
      />
      <CallControl
        icon="phone"
        tone="answer"
        label={t("calls.controls.accept")}
        onPress={onAccept}
      />
    </Row>
  );
}

interface LiveControlsProps {
  isMuted: boolean;
  isSpeakerOn: boolean;
  onMuteChange: (isMuted: boolean) => void;
  onSpeakerChange: (isSpeakerOn: boolean) => void;
  onHangUp: () => void;
}

export function LiveControls({
  isMuted,
  isSpeakerOn,
  onMuteChange,
  onSpeakerChange,
  onHangUp,
}: LiveControlsProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <CallControl
        icon="mic-off"
        label={t("calls.controls.mute")}
        isOn={isMuted}
        onPress={() => onMuteChange(!isMuted)}
      />
      <CallControl
        icon="phone-off"
        tone="hangUp"
        label={t("calls.controls.hangUp")}
        onPress={onHangUp}
      />
      <CallControl
        icon="volume-2"
        label={t("calls.controls.speaker")}
        isOn={isSpeakerOn}
        onPress={() => onSpeakerChange(!isSpeakerOn)}
      />
    </Row>
  );
}
