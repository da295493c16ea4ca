import { useTranslation } from "react-i18next";

import { useStartCall } from "@/hooks/calls/useStartCall";
import { useCallTime } from "@/hooks/voicemail/useCallTime";
import type { VoicemailPlayback } from "@/hooks/voicemail/useVoicemailPlayback";
import { useDeleteMissedCall } from "@/hooks/voicemail/useVoicemails";
import type { MissedCall, VoicemailDetail } from "@/services/generated/api";
import { useIsOffline, useIsRealtimeAvailable } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { formatDuration } from "@/utils/dates";

import { PlaybackBar } from "./PlaybackBar";
import { PlayButton } from "./PlayButton";
import { CallButton } from "../calls/CallButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";

interface VoicemailCardProps {
  call: MissedCall;
  voicemail: VoicemailDetail;
  playback: VoicemailPlayback;
}

function useVoicemailDeletion({ id, caller: { alias } }: MissedCall) {
  const { t } = useTranslation();
  const { mutate, isPending } = useDeleteMissedCall();

  function confirm() {
    showDialog({
      title: t("voicemail.deleteDialog.title"),
      message: t("voicemail.deleteDialog.message", { alias }),
      actions: [{ label: t("voicemail.delete"), tone: "danger", onPress: () => mutate(id) }],
    });
  }

  return { confirm, isPending };
}

function CollapsedCard({ call, voicemail, playback }: VoicemailCardProps) {
  const { t } = useTranslation();
  const { caller, connectionId } = call;
  const { alias } = caller;
  const isRealtimeAvailable = useIsRealtimeAvailable();
  const callTime = useCallTime(call);
  const startCall = useStartCall();
  const deletion = useVoicemailDeletion(call);
  const callActions =
    connectionId && isRealtimeAvailable
      ? [{ label: t("calls.callBack"), onPress: () => void startCall(connectionId, caller) }]
      : [];
  return (
    <Card padding="md">
      <MemberRow
        alias={alias}
        detail={`${callTime} · ${formatDuration(voicemail.durationSec * 1000)}`}
      >
        <Row gap="none">
          <ReportMenuButton
            targetType="voicemail"
            targetId={voicemail.id}
            alias={alias}
            leadingActions={[
              ...callActions,
              { label: t("voicemail.delete"), onPress: deletion.confirm },
            ]}
          />
          <PlayButton
            label={t("voicemail.play", { alias })}
            tone="secondary"
            isLoading={playback.loadingId === voicemail.id}
            onPress={() => void playback.playVoicemail(voicemail)}
          />
        </Row>
      </MemberRow>
    </Card>
  );
}

function ExpandedCard({ call, voicemail, playback }: VoicemailCardProps) {
  const { t } = useTranslation();
  const { caller, connectionId } = call;
  const { alias } = caller;
  const isOffline = useIsOffline();
  const callTime = useCallTime(call);
  const deletion = useVoicemailDeletion(call);
  const isLoaded = playback.loadedId === voicemail.id;
  return (
    <Card padding="md">
      <MemberRow alias={alias} detail={callTime}>
        <Row gap="none">
          {!voicemail.heard && <Tag label={t("voicemail.new")} tone="warning" />}
          <ReportMenuButton targetType="voicemail" targetId={voicemail.id} alias={alias} />
        </Row>
      </MemberRow>
      <PlaybackBar
        player={playback.player}
        isLoaded={isLoaded}
        isLoading={playback.loadingId === voicemail.id && !isLoaded}
        levels={voicemail.waveform}
        durationMs={voicemail.durationSec * 1000}
        playLabel={t("voicemail.play", { alias })}
        pauseLabel={t("voicemail.pause", { alias })}
        onPlay={() => void playback.playVoicemail(voicemail)}
      />
      <Row gap="sm">
        {connectionId && (
          <CallButton connectionId={connectionId} peer={caller} variant="callBack" />
        )}
        <Button
          label={t("voicemail.delete")}
          accessibilityLabel={t("voicemail.deleteFrom", { alias })}
          icon="trash-2"
          tone="neutral"
          isCompact
          isFlexible
          isBusy={deletion.isPending}
          isDisabled={isOffline}
          onPress={deletion.confirm}
        />
      </Row>
    </Card>
  );
}

/** Expanded while the message is unheard or in the player, and otherwise one row. */
export function VoicemailCard(props: VoicemailCardProps) {
  const { voicemail, playback } = props;
  const isExpanded = !voicemail.heard || playback.loadedId === voicemail.id;
  return isExpanded ? <ExpandedCard {...props} /> : <CollapsedCard {...props} />;
}
