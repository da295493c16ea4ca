import { useTranslation } from "react-i18next";

import { ListingForm, type ListingFormValues } from "@/components/listings/ListingForm";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useUpdateListing } from "@/hooks/listings/useListingActions";
import { useListing } from "@/hooks/listings/useListings";
import type { ScreenProps } from "@/navigation/params";
import { showToast } from "@/stores/toast.store";

export function ListingEditorScreen({ route, navigation }: ScreenProps<"ListingEditor">) {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  const update = useUpdateListing(route.params.listingId);
  // A list's copy may predate the last edit, so the form waits for the server's.
  const data = query.isFetchedAfterMount ? query.data : undefined;

  async function saveListing({ isGroup, headline, body, interests }: ListingFormValues) {
    await update.mutateAsync({ isGroup, headline, body, interests });
    showToast(t("listings.form.saved"));
    navigation.goBack();
  }

  return (
    <Screen title={t("listings.form.editTitle")}>
      <QueryView query={{ ...query, data }}>
        {({ kind, isGroup, headline, body, interests }) => (
          <ListingForm
            isNew={false}
            initialValues={{ kind, isGroup, headline, body, interests }}
            onSubmit={saveListing}
          />
        )}
      </QueryView>
    </Screen>
  );
}
