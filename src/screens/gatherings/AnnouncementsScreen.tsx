import { useTranslation } from "react-i18next";

import { AnnouncementCard } from "@/components/gatherings/AnnouncementCard";
import { AnnouncementForm } from "@/components/gatherings/AnnouncementForm";
import { getGatheringStatus } from "@/components/gatherings/gatheringStatus";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useAnnouncements } from "@/hooks/gatherings/useAnnouncements";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import type { ScreenProps } from "@/navigation/params";

export function AnnouncementsScreen({ route }: ScreenProps<"Announcements">) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const gathering = useGathering(gatheringId).data;
  const announcements = useAnnouncements(gatheringId);
  const canAnnounce = gathering && getGatheringStatus(gathering) === "hosting";
  const action = gathering?.host && !gathering.isHost && (
    <ReportMenuButton
      targetType="gathering"
      targetId={gatheringId}
      alias={gathering.host.alias}
      tone="surface"
    />
  );

  return (
    <Screen title={t("hosting.announcements.title")} action={action}>
      <PagedList
        query={announcements}
        getKey={({ id }) => id}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        header={canAnnounce && <AnnouncementForm gatheringId={gatheringId} />}
        empty={
          <EmptyState
            scene="letter"
            title={t("hosting.announcements.emptyTitle")}
            message={t("hosting.announcements.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
