import { useTranslation } from "react-i18next";

import { useServerNow } from "@/hooks/useServerNow";
import type { VoicemailPlayback } from "@/hooks/voicemail/useVoicemailPlayback";
import { useDeleteMissedCall } from "@/hooks/voicemail/useVoicemails";
import type { MissedCall, VoicemailDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { formatDuration, formatRelativeDay, formatTime } from "@/utils/dates";

import { PlaybackBar } from "./PlaybackBar";
import { PlayButton } from "./PlayButton";
import { CallButton } from "../calls/CallButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";

function useCallTime({ startedAt }: MissedCall): string {
  return `${formatRelativeDay(startedAt, useServerNow())}, ${formatTime(startedAt)}`;
}

/** A missed call with no message. */
export function MissedCallCard({ call }: { call: MissedCall }) {
  const { t } = useTranslation();
  const { caller, connectionId } = call;
  const callTime = useCallTime(call);
  const deleteCall = useDeleteMissedCall();
  return (
    <Card padding="md">
      <MemberRow alias={caller.alias} detail={`${t("voicemail.missedCall")}\n${callTime}`}>
        <Row gap="none">
          <ReportMenuButton
            targetType="user"
            targetId={caller.id}
            alias={caller.alias}
            leadingActions={[
              { label: t("voicemail.clearMissedCall"), onPress: () => deleteCall.mutate(call.id) },
            ]}
          />
          {connectionId && (
            <CallButton connectionId={connectionId} alias={caller.alias} variant="icon" />
          )}
        </Row>
      </MemberRow>
    </Card>
  );
}

interface VoicemailCardProps {
  call: MissedCall;
  voicemail: VoicemailDetail;
  playback: VoicemailPlayback;
}

/** Expanded while the message is unheard or in the player, and otherwise one row. */
export function VoicemailCard({ call, voicemail, playback }: VoicemailCardProps) {
  const { t } = useTranslation();
  const { alias } = call.caller;
  const isOffline = useIsOffline();
  const callTime = useCallTime(call);
  const deleteCall = useDeleteMissedCall();
  const isLoaded = playback.loadedId === voicemail.id;
  const isLoading = playback.loadingId === voicemail.id && !isLoaded;
  const durationMs = voicemail.durationSec * 1000;
  const playLabel = t("voicemail.play", { alias });
  const playVoicemail = () => void playback.playVoicemail(voicemail);
  const reportSubject = { targetType: "voicemail", targetId: voicemail.id, alias } as const;

  function confirmDeletion() {
    showDialog({
      title: t("voicemail.deleteDialog.title"),
      message: t("voicemail.deleteDialog.message", { alias }),
      actions: [
        { label: t("voicemail.delete"), tone: "danger", onPress: () => deleteCall.mutate(call.id) },
      ],
    });
  }

  if (voicemail.heard && !isLoaded) {
    return (
      <Card padding="md">
        <MemberRow alias={alias} detail={`${callTime} · ${formatDuration(durationMs)}`}>
          <Row gap="none">
            <ReportMenuButton
              {...reportSubject}
              leadingActions={[{ label: t("voicemail.delete"), onPress: confirmDeletion }]}
            />
            <PlayButton
              label={playLabel}
              tone="secondary"
              isLoading={isLoading}
              onPress={playVoicemail}
            />
          </Row>
        </MemberRow>
      </Card>
    );
  }

  return (
    <Card padding="md">
      <MemberRow alias={alias} detail={callTime}>
        <Row gap="none">
          {!voicemail.heard && <Tag label={t("voicemail.new")} tone="warning" />}
          <ReportMenuButton {...reportSubject} />
        </Row>
      </MemberRow>
      <PlaybackBar
        player={playback.player}
        isLoaded={isLoaded}
        isLoading={isLoading}
        levels={voicemail.waveform}
        durationMs={durationMs}
        playLabel={playLabel}
        pauseLabel={t("voicemail.pause", { alias })}
        onPlay={playVoicemail}
      />
      <Row gap="sm">
        {call.connectionId && (
          <CallButton connectionId={call.connectionId} alias={alias} variant="callBack" />
        )}
        <Button
          label={t("voicemail.delete")}
          accessibilityLabel={t("voicemail.deleteFrom", { alias })}
          icon="trash-2"
          tone="neutral"
          isCompact
          isFlexible
          isBusy={deleteCall.isPending}
          isDisabled={isOffline}
          onPress={confirmDeletion}
        />
      </Row>
    </Card>
  );
}
