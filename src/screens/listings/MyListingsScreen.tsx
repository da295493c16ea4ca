import { useTranslation } from "react-i18next";

import { OwnListingCard } from "@/components/listings/OwnListingCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useOwnListings } from "@/hooks/listings/useListings";
import type { ScreenProps } from "@/navigation/params";

export function MyListingsScreen({ navigation }: ScreenProps<"MyListings">) {
  const { t } = useTranslation();
  const listings = useOwnListings();
  const isEmpty = listings.data?.length === 0;
  const openComposer = () => navigation.navigate("ListingComposer", { kind: "date" });

  const empty = (
    <EmptyState
      scene="letter"
      title={t("listings.own.emptyTitle")}
      message={t("listings.own.emptyMessage")}
    >
      <Button label={t("listings.write")} onPress={openComposer} />
    </EmptyState>
  );
  const footer = !isEmpty && (
    <Text variant="caption" color="textMuted" align="center">
      {t("listings.own.limits")}
    </Text>
  );

  return (
    <Screen
      title={t("listings.own.title")}
      action={
        !isEmpty && <IconButton icon="plus" label={t("listings.write")} onPress={openComposer} />
      }
    >
      <PagedList
        query={listings}
        getKey={({ id }) => id}
        empty={empty}
        footer={footer}
        renderItem={(listing) => <OwnListingCard listing={listing} />}
      />
    </Screen>
  );
}
