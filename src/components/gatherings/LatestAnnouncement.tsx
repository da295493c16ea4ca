import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAnnouncements } from "@/hooks/gatherings/useAnnouncements";

import { AnnouncementCard } from "./AnnouncementCard";
import { Button } from "../ui/Button";
import { Section } from "../ui/Section";

export function LatestAnnouncement({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latest, ...earlier] = useAnnouncements(gatheringId).data ?? [];
  if (!latest) return null;
  return (
    <Section title={t("hosting.announcements.latest")}>
      <AnnouncementCard announcement={latest} />
      {earlier.length > 0 && (
        <Button
          label={t("hosting.announcements.showAll")}
          tone="plain"
          isCompact
          onPress={() => navigation.navigate("Announcements", { gatheringId })}
        />
      )}
    </Section>
  );
}
