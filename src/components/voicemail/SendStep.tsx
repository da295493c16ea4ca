import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { Recording } from "@/hooks/voicemail/useVoicemailRecorder";
import { useUploadVoicemail } from "@/hooks/voicemail/useVoicemails";
import { describeError, isTransientError } from "@/services/errors";
import { useIsOffline } from "@/stores/connectivity.store";
import { showToast } from "@/stores/toast.store";

import { RecordingReview } from "./RecordingReview";
import { RecordingStepLayout } from "./RecordingStepLayout";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";

function UploadFailure({ error }: { error: Error }) {
  const { t } = useTranslation();
  const reason = isTransientError(error)
    ? t("voicemail.record.recordingKept")
    : describeError(error);
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      message={`${t("voicemail.record.uploadFailed")}. ${reason}`}
    />
  );
}

interface SendStepProps {
  callId: string;
  alias: string;
  recording: Recording;
  onDiscard: () => void;
}

export function SendStep({ callId, alias, recording, onDiscard }: SendStepProps) {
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

  const footer = (
    <>
      {error && <UploadFailure error={error} />}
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
    <RecordingStepLayout
      avatar={<Avatar alias={alias} size={72} />}
      title={t("voicemail.record.review")}
      message={t("voicemail.record.reviewHint", { alias })}
      footer={footer}
    >
      <RecordingReview recording={recording} />
    </RecordingStepLayout>
  );
}
