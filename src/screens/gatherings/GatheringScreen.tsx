import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Cover } from "@/components/art/Cover";
import { AttendanceSection } from "@/components/gatherings/AttendanceSection";
import { GatheringFacts } from "@/components/gatherings/GatheringFacts";
import { GatheringFooter } from "@/components/gatherings/GatheringFooter";
import { GatheringHeader, HEADER_HEIGHT } from "@/components/gatherings/GatheringHeader";
import { GatheringIntro } from "@/components/gatherings/GatheringIntro";
import { getGatheringStatus } from "@/components/gatherings/gatheringStatus";
import { HostTools } from "@/components/gatherings/HostTools";
import { HouseRules } from "@/components/gatherings/HouseRules";
import { LatestAnnouncement } from "@/components/gatherings/LatestAnnouncement";
import { NotificationPermissionCard } from "@/components/notifications/NotificationPermissionCard";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { useScreenSize } from "@/hooks/useScreenSize";
import type { ScreenProps } from "@/navigation/params";
import { isAccessError } from "@/services/errors";
import type { GatheringDetail } from "@/services/generated/api";

const COVER_HEIGHT = 156;
const SHORT_COVER_HEIGHT = 92;

function GatheringContent({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const insets = useSafeAreaInsets();
  const coverHeight = useScreenSize().isShort ? SHORT_COVER_HEIGHT : COVER_HEIGHT;
  const { id: gatheringId, host } = gathering;
  const status = getGatheringStatus(gathering);
  // After arrival, the links matter more than the time and the address.
  const isAttendanceFirst = status === "checkedIn" || status === "ended";
  const cover = (
    <>
      <Cover gathering={gathering} height={coverHeight + insets.top} />
      <OfflineBanner />
    </>
  );

  return (
    <Column gap="none" isFlexible>
      <ScrollBody
        cover={cover}
        footer={<GatheringFooter gathering={gathering} />}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y >= coverHeight - HEADER_HEIGHT)
        }
      >
        <GatheringIntro gathering={gathering} />
        {isAttendanceFirst && <AttendanceSection gathering={gathering} />}
        {status === "hosting" && <HostTools gatheringId={gatheringId} />}
        {gathering.venue && !gathering.isHost && <LatestAnnouncement gatheringId={gatheringId} />}
        <GatheringFacts gathering={gathering} />
        {!isAttendanceFirst && <AttendanceSection gathering={gathering} />}
        {["requested", "approved", "hosting"].includes(status) && <NotificationPermissionCard />}
        {host && (
          <Section title={t("gatherings.detail.rules")}>
            <HouseRules rules={gathering.rules} />
          </Section>
        )}
      </ScrollBody>
      <GatheringHeader gathering={gathering} isOpaque={isCoverHidden} />
      {!isCoverHidden && <LightStatusBar />}
    </Column>
  );
}

export function GatheringScreen({ route }: ScreenProps<"Gathering">) {
  const { t } = useTranslation();
  const query = useGathering(route.params.gatheringId);
  if (query.data && !isAccessError(query.error)) return <GatheringContent gathering={query.data} />;
  return (
    <Screen title={t("gatherings.title")}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
