import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Call } from "@/stores/call.store";
import { formatDuration } from "@/utils/dates";

import { CallTimer } from "./CallTimer";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

function describeCall(call: Call, t: TFunction): string | undefined {
  switch (call.status) {
    case "outgoing":
    case "reconnecting":
    case "missed":
    case "microphoneRefused":
      return t(`calls.hints.${call.status}`);
    case "active":
      if (call.isInterrupted) return t("calls.hints.interrupted");
      return call.isMuted ? t("calls.hints.muted") : undefined;
    case "ended":
      if (call.acceptedAt === undefined || call.endedAt === undefined) return undefined;
      return t("calls.hints.ended", { duration: formatDuration(call.endedAt - call.acceptedAt) });
    default:
      return call.failureMessage;
  }
}

/** Who the call is with, and its status. */
export function CallSummary({ call }: { call: Call }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Text variant="display" role="heading" color="onNight" align="center">
        {call.peer.alias}
      </Text>
      {call.status === "active" ? (
        call.acceptedAt !== undefined && (
          <CallTimer acceptedAt={call.acceptedAt} variant="monoLarge" color="onNightMuted" />
        )
      ) : (
        <Text variant="prose" color="onNight" align="center">
          {t(`calls.status.${call.status}`)}
        </Text>
      )}
      {/* Keeps its height when empty, so that muting does not move the avatar. */}
      <Text variant="caption" color="onNightMuted" align="center">
        {describeCall(call, t) ?? " "}
      </Text>
    </Column>
  );
}
