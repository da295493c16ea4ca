import { useTranslation } from "react-i18next";

import { BlockedMemberCard } from "@/components/moderation/BlockedMemberCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useBlockedMembers } from "@/hooks/moderation/useBlocks";

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  return (
    <Screen title={t("moderation.blocked.title")}>
      <PagedList
        query={query}
        getKey={(member) => member.userId}
        renderItem={(member) => <BlockedMemberCard member={member} />}
        header={
          query.data?.length ? <Text color="textMuted">{t("moderation.blocked.intro")}</Text> : null
        }
        empty={
          <EmptyState
            scene="porch"
            title={t("moderation.blocked.emptyTitle")}
            message={t("moderation.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
