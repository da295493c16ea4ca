import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { Card } from "@/components/ui/Card";
import { FormTextField } from "@/components/ui/FormFields";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { Text } from "@/components/ui/Text";
import { useSendResponse } from "@/hooks/listings/useListingActions";
import { useListing } from "@/hooks/listings/useListings";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import type { PublicListing } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { showToast } from "@/stores/toast.store";
import { createTextSchema } from "@/utils/validation";

const formSchema = z.object({ text: createTextSchema(limits.ListingResponseInput.text) });

function ResponseForm({ listing }: { listing: PublicListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const send = useSendResponse(listing.id);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: "" } });
  const submit = useFormSubmit(form, async ({ text }) => {
    await send.mutateAsync(text);
    showToast(t("listings.response.sent"));
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  const footer = (
    <SubmitButton control={form.control} label={t("listings.response.send")} onPress={submit} />
  );

  return (
    <ScrollBody footer={footer}>
      <FormTextField
        control={form.control}
        name="text"
        label={t("listings.response.text")}
        placeholder={t("listings.response.placeholder")}
        hint={t("listings.response.hint", { alias: listing.owner.alias })}
        limit={limits.ListingResponseInput.text.maxLength}
        variant="prose"
        multiline
        autoFocus
      />
      <Card>
        <Text variant="heading">{listing.headline}</Text>
        <Text variant="prose" color="textMuted">
          {listing.body}
        </Text>
      </Card>
    </ScrollBody>
  );
}

export function ListingResponseScreen({ route }: ScreenProps<"ListingResponse">) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const query = useListing(listingId);
  const alias = query.data?.owner.alias;
  return (
    <Screen
      title={alias ? t("listings.response.title", { alias }) : t("listings.response.fallbackTitle")}
      action={
        alias && (
          <ReportMenuButton
            targetType="listing"
            targetId={listingId}
            alias={alias}
            tone="surface"
          />
        )
      }
    >
      <QueryView query={query}>{(listing) => <ResponseForm listing={listing} />}</QueryView>
    </Screen>
  );
}
