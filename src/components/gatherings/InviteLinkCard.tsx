import { useTranslation } from "react-i18next";

import { useResetInviteLink, useShareInviteLink } from "@/hooks/gatherings/useInvitations";
import type { PublicGathering } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function InviteLinkCard({ gathering, code }: { gathering: PublicGathering; code: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const share = useShareInviteLink(gathering);
  const reset = useResetInviteLink(gathering.id);

  function resetLink() {
    reset.mutate(undefined, { onSuccess: () => showToast(t("hosting.invitations.resetDone")) });
  }

  function confirmReset() {
    showDialog({
      title: t("hosting.invitations.resetTitle"),
      message: t("hosting.invitations.resetMessage"),
      actions: [{ label: t("hosting.invitations.reset"), tone: "danger", onPress: resetLink }],
    });
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="textMuted" align="center">
          {t("hosting.invitations.code")}
        </Text>
        <Text variant="monoLarge" align="center" selectable>
          {code}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t(`hosting.invitations.hints.${gathering.visibility}`)}
        </Text>
      </Column>
      <Column gap="xs">
        <Button
          label={t("hosting.invitations.share")}
          icon="share"
          isDisabled={isOffline}
          isBusy={share.isPending}
          onPress={() => share.mutate()}
        />
        <Button
          label={t("hosting.invitations.reset")}
          tone="plainMuted"
          isCompact
          isDisabled={isOffline}
          isBusy={reset.isPending}
          onPress={confirmReset}
        />
      </Column>
    </Card>
  );
}
