import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListings } from "@/hooks/listings/useListings";
import type { Interest, ListingKind } from "@/services/generated/api";
import { useAreaStore } from "@/stores/area.store";

import { ListingCard } from "./ListingCard";
import { ListingFilters } from "./ListingFilters";
import { WidenRadiusButton } from "../area/WidenRadiusButton";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FloatingButton } from "../ui/FloatingButton";
import { PagedList } from "../ui/PagedList";
import { Column } from "../ui/Stack";

function AreaListings({ kind, geohash }: { kind: ListingKind; geohash: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radiusKm = useAreaStore((state) => state.radiusKm);
  const [interests, setInterests] = useState<Interest[]>([]);
  const listings = useListings({ kind, geohash, radiusKm, interests });
  const isFiltered = interests.length > 0;
  const emptyReason = isFiltered ? "filtered" : kind;
  const openComposer = () => navigation.navigate("ListingComposer", { kind });

  const empty = (
    <EmptyState
      scene="letter"
      title={t(`listings.empty.${emptyReason}.title`)}
      message={t(`listings.empty.${emptyReason}.message`)}
    >
      {isFiltered ? (
        <Button label={t("listings.filters.clear")} onPress={() => setInterests([])} />
      ) : (
        <Button label={t("listings.write")} onPress={openComposer} />
      )}
      <WidenRadiusButton />
    </EmptyState>
  );

  return (
    <Column gap="none" isFlexible>
      <ListingFilters interests={interests} onChange={setInterests} />
      <PagedList
        // A new filter starts at the top of the list.
        key={interests.join()}
        query={listings}
        getKey={({ id }) => id}
        empty={empty}
        renderItem={(listing) => <ListingCard listing={listing} />}
      />
      {Boolean(listings.data?.length) && (
        <FloatingButton icon="edit-3" label={t("listings.write")} onPress={openComposer} />
      )}
    </Column>
  );
}

/** A page of the feed, which asks for an area before it shows any page. */
export function ListingsPage({ kind }: { kind: ListingKind }) {
  const geohash = useAreaStore((state) => state.area?.geohash);
  return geohash ? <AreaListings kind={kind} geohash={geohash} /> : null;
}
