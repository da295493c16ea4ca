import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useUnblockMember } from "@/hooks/moderation/useBlocks";
import type { BlockedMember } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { formatDate } from "@/utils/dates";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function BlockedMemberCard({ member }: { member: BlockedMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const unblockMember = useUnblockMember(member.userId);
  const alias = member.alias ?? t("moderation.blocked.unavailableAlias");

  function confirmUnblock() {
    showDialog({
      title: t("moderation.unblock.title", { alias }),
      message: t("moderation.unblock.message"),
      actions: [
        {
          label: t("moderation.unblock.action"),
          tone: "primary",
          onPress: () => unblockMember.mutate(),
        },
      ],
    });
  }

  function openReport() {
    navigation.navigate("Report", {
      targetType: "user",
      targetId: member.userId,
      alias,
      isBlocked: true,
    });
  }

  return (
    <Card>
      <MemberRow
        alias={alias}
        detail={t("moderation.blocked.since", {
          date: formatDate(member.blockedAt, "d MMMM yyyy"),
        })}
      />
      <Row gap="sm">
        <Button
          label={t("moderation.menu.report")}
          accessibilityLabel={t("moderation.blocked.reportFor", { alias })}
          tone="neutral"
          isCompact
          isFlexible
          onPress={openReport}
        />
        <Button
          label={t("moderation.unblock.action")}
          accessibilityLabel={t("moderation.unblock.actionFor", { alias })}
          tone="secondary"
          isCompact
          isFlexible
          isBusy={unblockMember.isPending}
          isDisabled={isOffline}
          onPress={confirmUnblock}
        />
      </Row>
      {isOffline && (
        <Text variant="caption" color="textMuted">
          {t("common.offline.actionDisabled")}
        </Text>
      )}
    </Card>
  );
}
