import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAcknowledgeWarning } from "@/hooks/account/useAccountActions";
import { useProfile } from "@/hooks/profile/useAccount";

import { ModeratorNote } from "./ModeratorNote";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** A moderator's warning. It is a sheet so that a call or a safety timer beneath it carries on. */
export function WarningSheet() {
  const { t } = useTranslation();
  const reason = useProfile()?.warningReason;
  const acknowledge = useAcknowledgeWarning();
  // Offline the acknowledgement fails, and the sheet must not then trap the member.
  const [dismissedReason, setDismissedReason] = useState<string | null>(null);
  if (!reason || reason === dismissedReason) return null;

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
