import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAcknowledgeWarning } from "@/hooks/account/useAccountActions";
import { useProfile } from "@/hooks/profile/useAccount";
import { isCallLive, useCallStore } from "@/stores/call.store";

import { ModeratorNote } from "./ModeratorNote";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** A moderator's warning. It waits for a call to end, and a safety timer carries on beneath it. */
export function WarningSheet() {
  const { t } = useTranslation();
  const reason = useProfile()?.warningReason;
  const acknowledge = useAcknowledgeWarning();
  // Offline the acknowledgement fails, and the sheet must not then trap the member.
  const [dismissedReason, setDismissedReason] = useState<string | null>(null);
  const isInCall = useCallStore(({ call }) => isCallLive(call));
  if (isInCall || !reason || reason === dismissedReason) return null;

  return (
    <Sheet title={t("account.warned.title")} onClose={() => setDismissedReason(reason)}>
      <Text color="textMuted">{t("account.warned.message")}</Text>
      <ModeratorNote reason={reason} />
      <Button
        label={t("account.warned.action")}
        isBusy={acknowledge.isPending}
        onPress={() => acknowledge.mutate(undefined, { onError: () => setDismissedReason(reason) })}
      />
    </Sheet>
  );
}
