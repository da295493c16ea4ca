import { useTranslation } from "react-i18next";

import { useCallTime } from "@/hooks/voicemail/useCallTime";
import { useDeleteMissedCall } from "@/hooks/voicemail/useVoicemails";
import type { MissedCall } from "@/services/generated/api";

import { CallButton } from "../calls/CallButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";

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
          {connectionId && <CallButton connectionId={connectionId} peer={caller} variant="icon" />}
        </Row>
      </MemberRow>
    </Card>
  );
}
