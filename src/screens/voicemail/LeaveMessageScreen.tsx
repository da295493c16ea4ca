import { useTranslation } from "react-i18next";

import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { RecordStep } from "@/components/voicemail/RecordStep";
import { SendStep } from "@/components/voicemail/SendStep";
import { useConnection } from "@/hooks/connections/useConnections";
import { useVoicemailRecorder } from "@/hooks/voicemail/useVoicemailRecorder";
import type { ScreenProps } from "@/navigation/params";

function RecordingSteps({ callId, alias }: { callId: string; alias: string }) {
  const recorder = useVoicemailRecorder();
  if (recorder.state.phase !== "recorded") return <RecordStep alias={alias} recorder={recorder} />;
  return (
    <SendStep
      callId={callId}
      alias={alias}
      recording={recorder.state.recording}
      onDiscard={recorder.discardRecording}
    />
  );
}

export function LeaveMessageScreen({ route }: ScreenProps<"LeaveMessage">) {
  const { t } = useTranslation();
  const { callId, connectionId, peer } = route.params;
  // Recording does not wait for the connection. It is read only to notice a block or a removal.
  const query = { ...useConnection(connectionId), data: peer };
  return (
    <Screen
      title={t("voicemail.record.title")}
      action={
        <ReportMenuButton targetType="user" targetId={peer.id} alias={peer.alias} tone="surface" />
      }
    >
      <QueryView query={query}>
        {({ alias }) => <RecordingSteps callId={callId} alias={alias} />}
      </QueryView>
    </Screen>
  );
}
