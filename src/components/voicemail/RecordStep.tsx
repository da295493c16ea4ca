import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { MAX_RECORDING_MS, type VoicemailRecorder } from "@/hooks/voicemail/useVoicemailRecorder";

import { RecorderPanel } from "./RecorderPanel";
import { RecordingStepLayout } from "./RecordingStepLayout";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Text } from "../ui/Text";

interface RecordStepProps {
  alias: string;
  recorder: VoicemailRecorder;
}

export function RecordStep({ alias, recorder }: RecordStepProps) {
  const { t } = useTranslation();
  const { state } = recorder;
  const progress = "levels" in state ? state : null;
  const failure = state.phase === "idle" ? state.failure : undefined;
  useDiscardGuard({ isDirty: progress !== null }, "voicemail.record.discard");

  const footer = (
    <>
      {failure && (
        <Callout tone="danger" icon="mic-off" message={t(`voicemail.record.failures.${failure}`)} />
      )}
      {failure === "denied" && (
        <Button
          label={t("common.openSettings")}
          tone="secondary"
          onPress={() => void getAdapters().system.openAppSettings()}
        />
      )}
      <Button
        label={t(progress ? "voicemail.record.stop" : "voicemail.record.start")}
        icon={progress ? "square" : "mic"}
        tone={progress ? "accent" : "primary"}
        isBusy={state.phase === "starting" || state.phase === "stopping"}
        onPress={progress ? recorder.stopRecording : recorder.startRecording}
      />
    </>
  );

  const message = progress
    ? t("voicemail.record.recording")
    : t("voicemail.record.prompt", { seconds: MAX_RECORDING_MS / 1000 });
  return (
    <RecordingStepLayout
      title={t("voicemail.record.heading", { alias })}
      message={message}
      footer={footer}
    >
      <RecorderPanel
        isRecording={state.phase === "recording"}
        durationMs={progress?.durationMs ?? 0}
        levels={progress?.levels ?? []}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t("voicemail.record.microphoneNote")}
      </Text>
    </RecordingStepLayout>
  );
}
