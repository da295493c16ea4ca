import { useTranslation } from "react-i18next";

import { useApproveInvite, useDeclineInvite } from "@/hooks/gatherings/useGatheringActions";
import type { GatheringDetail, Guest } from "@/services/generated/api";
import { showDialog } from "@/stores/dialog.store";

import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

export function RequestCard({ gathering, guest }: { gathering: GatheringDetail; guest: Guest }) {
  const { t } = useTranslation();
  const { id, alias, bio, interests } = guest.profile;
  const approve = useApproveInvite(gathering.id, guest.inviteId);
  const decline = useDeclineInvite(gathering.id, guest.inviteId);

  function confirmDecline() {
    showDialog({
      title: t("gatherings.guests.declineTitle", { alias }),
      message: t("gatherings.guests.declineMessage"),
      actions: [
        { label: t("gatherings.guests.decline"), tone: "danger", onPress: () => decline.mutate() },
      ],
    });
  }

  return (
    <Card>
      <MemberRow alias={alias} interests={interests}>
        <ReportMenuButton targetType="user" targetId={id} alias={alias} />
      </MemberRow>
      {guest.note !== "" && <Text variant="quote">“{guest.note}”</Text>}
      {bio !== "" && (
        <Text variant="caption" color="textMuted">
          {bio}
        </Text>
      )}
      <Row>
        {guest.needsRulesAcceptance ? (
          <Tag label={t("gatherings.guests.rulesOutdated")} icon="clock" tone="warning" />
        ) : (
          <Tag label={t("gatherings.guests.rulesAccepted")} icon="check" tone="secondary" />
        )}
      </Row>
      {guest.hasBlockWithGuest && (
        <Callout
          tone="warning"
          icon="alert-triangle"
          message={t("gatherings.guests.blockWarning")}
        />
      )}
      <Row gap="sm">
        <Button
          label={t("gatherings.guests.decline")}
          accessibilityLabel={t("gatherings.guests.declineGuest", { alias })}
          tone="neutral"
          isCompact
          isFlexible
          isBusy={decline.isPending}
          onPress={confirmDecline}
        />
        <Button
          label={t("gatherings.guests.approve")}
          accessibilityLabel={t("gatherings.guests.approveGuest", { alias })}
          isCompact
          isFlexible
          isDisabled={gathering.state !== "open"}
          isBusy={approve.isPending}
          onPress={() => approve.mutate()}
        />
      </Row>
    </Card>
  );
}
