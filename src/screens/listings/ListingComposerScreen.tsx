import { useTranslation } from "react-i18next";

import { ListingForm, type ListingFormValues } from "@/components/listings/ListingForm";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useCreateListing } from "@/hooks/listings/useListingActions";
import { useProfile } from "@/hooks/profile/useAccount";
import type { ScreenProps } from "@/navigation/params";
import { useAreaStore } from "@/stores/area.store";
import { showToast } from "@/stores/toast.store";

const LISTING_CELL_LENGTH = 5;

export function ListingComposerScreen({ route, navigation }: ScreenProps<"ListingComposer">) {
  const { t } = useTranslation();
  const area = useAreaStore((state) => state.area);
  const interests = useProfile()?.publicInterests ?? [];
  const create = useCreateListing();

  if (!area) {
    return (
      <Screen title={t("listings.form.createTitle")}>
        <ScrollBody>
          <EmptyState
            scene="porch"
            title={t("feed.area.promptTitle")}
            message={t("listings.form.areaMessage")}
          >
            <Button
              label={t("listings.form.chooseArea")}
              onPress={() => navigation.navigate("Area")}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const geohash5 = area.geohash.slice(0, LISTING_CELL_LENGTH);

  async function publishListing(values: ListingFormValues) {
    const { id } = await create.mutateAsync({ ...values, geohash5 });
    showToast(t("listings.form.published"));
    navigation.replace("Listing", { listingId: id });
  }

  return (
    <Screen title={t("listings.form.createTitle")}>
      <ListingForm
        isNew
        initialValues={{
          kind: route.params.kind,
          isGroup: false,
          headline: "",
          body: "",
          interests,
        }}
        onSubmit={publishListing}
      >
        <Callout icon="map-pin" message={t("listings.form.area", { name: area.locality.name })} />
      </ListingForm>
    </Screen>
  );
}
