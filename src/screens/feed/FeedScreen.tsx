import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { AreaButton } from "@/components/area/AreaButton";
import { LocateButton } from "@/components/area/LocateButton";
import { GatheringFeed } from "@/components/gatherings/GatheringFeed";
import { ListingsPage } from "@/components/listings/ListingsPage";
import { TabLayout } from "@/components/shell/TabLayout";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { useDeviceAreaSync } from "@/hooks/area/useArea";
import { useLocationPermission } from "@/hooks/useLocationPermission";
import { useServerNow } from "@/hooks/useServerNow";
import { useAreaStore } from "@/stores/area.store";
import { formatDate } from "@/utils/dates";

const PAGES = ["gatherings", "date", "friend"] as const;

function AreaPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocationBlocked = useLocationPermission() === "blocked";
  return (
    <ScrollBody>
      <EmptyState
        scene="porch"
        title={t("feed.area.promptTitle")}
        message={t("feed.area.promptMessage")}
      >
        {!isLocationBlocked && <LocateButton />}
        <Button
          label={t("feed.area.type")}
          tone={isLocationBlocked ? "primary" : "plain"}
          onPress={() => navigation.navigate("Area")}
        />
        {isLocationBlocked && <LocateButton />}
      </EmptyState>
    </ScrollBody>
  );
}

export function FeedScreen() {
  const { t } = useTranslation();
  const adapters = getAdapters();
  const now = useServerNow();
  const isLocating = useDeviceAreaSync();
  const { area, radiusKm } = useAreaStore();
  const [page, setPage] = useState<(typeof PAGES)[number]>("gatherings");
  const heading = { title: t("feed.title"), overline: formatDate(now, "EEE d MMMM") };

  if (!area)
    return <TabLayout {...heading}>{isLocating ? <Skeleton /> : <AreaPrompt />}</TabLayout>;

  return (
    <TabLayout
      {...heading}
      actions={<AreaButton name={area.locality.name} radiusKm={radiusKm} />}
      tabs={
        <UnderlineTabs
          tabs={PAGES.map((value) => ({ value, label: t(`feed.pages.${value}`) }))}
          value={page}
          onChange={setPage}
        />
      }
    >
      <adapters.Pager
        index={PAGES.indexOf(page)}
        onIndexChange={(index) => setPage(PAGES[index] ?? page)}
      >
        <GatheringFeed key="gatherings" geohash={area.geohash} radiusKm={radiusKm} />
        <ListingsPage key="date" kind="date" />
        <ListingsPage key="friend" kind="friend" />
      </adapters.Pager>
    </TabLayout>
  );
}
