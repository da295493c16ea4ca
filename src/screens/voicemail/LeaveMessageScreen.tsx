import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { RecorderPanel } from "@/components/voicemail/RecorderPanel";
import { RecordingReview } from "@/components/voicemail/RecordingReview";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import {
  MAX_RECORDING_MS,
  type Recording,
  useVoicemailRecorder,
} from "@/hooks/voicemail/useVoicemailRecorder";
import { useUploadVoicemail } from "@/hooks/voicemail/useVoicemails";
import type { ScreenProps } from "@/navigation/params";
import { describeError, isTransientError } from "@/services/errors";
import { useIsOffline } from "@/stores/connectivity.store";
import { showToast } from "@/stores/toast.store";

const GROW = { flexGrow: 1 };

function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text color="textMuted" align="center" aria-live="polite">
        {message}
      </Text>
    </Column>
  );
}

interface RecordStepProps {
  alias: string;
  recorder: ReturnType<typeof useVoicemailRecorder>;
}

function RecordStep({ alias, recorder }: RecordStepProps) {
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

  return (
    <ScrollBody footer={footer}>
      <Column gap="xl" justify="center" style={GROW}>
        <StepHeading
          title={t("voicemail.record.heading", { alias })}
          message={
            progress
              ? t("voicemail.record.recording")
              : t("voicemail.record.prompt", { seconds: MAX_RECORDING_MS / 1000 })
          }
        />
        <RecorderPanel
          isRecording={state.phase === "recording"}
          durationMs={progress?.durationMs ?? 0}
          levels={progress?.levels ?? []}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t("voicemail.record.microphoneNote")}
        </Text>
      </Column>
    </ScrollBody>
  );
}

interface SendStepProps {
  callId: string;
  alias: string;
  recording: Recording;
  onDiscard: () => void;
}

function SendStep({ callId, alias, recording, onDiscard }: SendStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const upload = useUploadVoicemail(callId);
  const { error, isSuccess } = upload;
  useDiscardGuard({ isDirty: !isSuccess }, "voicemail.record.discard");

  // An effect, so that the guard has been lifted by the time the screen closes.
  useEffect(() => {
    if (!isSuccess) return;
    showToast(t("voicemail.record.sent", { alias }));
    navigation.goBack();
  }, [isSuccess, alias, navigation, t]);

  const reason = isTransientError(error)
    ? t("voicemail.record.recordingKept")
    : describeError(error);
  const footer = (
    <>
      {error && (
        <Callout
          tone="danger"
          icon="alert-circle"
          message={`${t("voicemail.record.uploadFailed")}. ${reason}`}
        />
      )}
      {isOffline && !error && <Callout icon="wifi-off" message={t("voicemail.record.offline")} />}
      <Button
        label={t(error ? "common.retry" : "voicemail.record.send")}
        icon="send"
        isBusy={upload.isPending}
        isDisabled={isOffline && !error}
        onPress={() => upload.mutate(recording)}
      />
      <Button
        label={t("voicemail.record.again")}
        tone="plain"
        isDisabled={upload.isPending}
        onPress={onDiscard}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Column gap="xl" justify="center" style={GROW}>
        <Column align="center">
          <Avatar alias={alias} size={72} />
          <StepHeading
            title={t("voicemail.record.review")}
            message={t("voicemail.record.reviewHint", { alias })}
          />
        </Column>
        <RecordingReview recording={recording} />
      </Column>
    </ScrollBody>
  );
}

export function LeaveMessageScreen({ route }: ScreenProps<"LeaveMessage">) {
  const { t } = useTranslation();
  const { callId, alias } = route.params;
  const recorder = useVoicemailRecorder();
  return (
    <Screen title={t("voicemail.record.title")}>
      {recorder.state.phase === "recorded" ? (
        <SendStep
          callId={callId}
          alias={alias}
          recording={recorder.state.recording}
          onDiscard={recorder.discardRecording}
        />
      ) : (
        <RecordStep alias={alias} recorder={recorder} />
      )}
    </Screen>
  );
}
