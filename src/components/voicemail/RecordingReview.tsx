import { useTranslation } from "react-i18next";

import { useAudioPlayback } from "@/hooks/voicemail/useAudioPlayback";
import type { Recording } from "@/hooks/voicemail/useVoicemailRecorder";
import { showToast } from "@/stores/toast.store";

import { PlaybackBar } from "./PlaybackBar";
import { Card } from "../ui/Card";

export function RecordingReview({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const { player, playFile } = useAudioPlayback();

  function playRecording() {
    playFile(recording.uri).catch(() => showToast(t("voicemail.playFailed"), "error"));
  }

  return (
    <Card>
      <PlaybackBar
        player={player}
        isLoaded
        levels={recording.levels}
        durationMs={recording.durationMs}
        playLabel={t("voicemail.record.play")}
        pauseLabel={t("voicemail.record.pause")}
        onPlay={playRecording}
      />
    </Card>
  );
}
