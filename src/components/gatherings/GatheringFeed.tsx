import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFeed } from "@/hooks/gatherings/useGatherings";
import { useServerNow } from "@/hooks/useServerNow";
import type { PublicGathering, RadiusKm } from "@/services/generated/api";
import { formatRelativeDay } from "@/utils/dates";

import { FeedCard } from "./FeedCard";
import { InviteRequestSheet } from "./InviteRequestSheet";
import { WidenRadiusButton } from "../area/WidenRadiusButton";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FloatingButton } from "../ui/FloatingButton";
import { PagedList } from "../ui/PagedList";
import { Section } from "../ui/Section";
import { Column } from "../ui/Stack";

export function GatheringFeed({ geohash, radiusKm }: { geohash: string; radiusKm: RadiusKm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const feed = useFeed(geohash, radiusKm);
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const requestedGathering = feed.data?.find(({ id }) => id === requestedId);
  const openEditor = () => navigation.navigate("GatheringEditor");
  const formatDay = ({ startAt, timeZone }: PublicGathering) =>
    formatRelativeDay(startAt, now, timeZone);

  const empty = (
    <EmptyState scene="porch" title={t("feed.empty.title")} message={t("feed.empty.message")}>
      <Button label={t("feed.host")} onPress={openEditor} />
      <WidenRadiusButton />
    </EmptyState>
  );

  return (
    <Column gap="none" isFlexible>
      <PagedList
        query={feed}
        getKey={({ id }) => id}
        empty={empty}
        renderItem={(gathering, previous) => (
          <>
            {(!previous || formatDay(previous) !== formatDay(gathering)) && (
              <Section title={formatDay(gathering)} />
            )}
            <FeedCard
              gathering={gathering}
              isFeatured={!previous}
              onRequest={() => setRequestedId(gathering.id)}
            />
          </>
        )}
      />
      {Boolean(feed.data?.length) && (
        <FloatingButton icon="plus" label={t("feed.host")} onPress={openEditor} />
      )}
      {requestedGathering && (
        <InviteRequestSheet gathering={requestedGathering} onClose={() => setRequestedId(null)} />
      )}
    </Column>
  );
}
