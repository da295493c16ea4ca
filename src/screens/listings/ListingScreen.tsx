import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListingOverline } from "@/components/listings/ListingOverline";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MemberRow } from "@/components/ui/MemberRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useListing } from "@/hooks/listings/useListings";
import type { ScreenProps } from "@/navigation/params";
import { openTab } from "@/navigation/stack";
import { isAccessError } from "@/services/errors";
import type { PublicListing } from "@/services/generated/api";

function HeaderAction({ listing: { id, isOwner, owner } }: { listing: PublicListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isOwner)
    return (
      <ReportMenuButton targetType="listing" targetId={id} alias={owner.alias} tone="surface" />
    );
  return (
    <IconButton
      icon="edit-2"
      label={t("listings.edit")}
      onPress={() => navigation.navigate("ListingEditor", { listingId: id })}
    />
  );
}

function Footer({ listing }: { listing: PublicListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alias } = listing.owner;

  if (listing.isOwner) {
    return (
      <Button
        label={t("listings.detail.manage")}
        tone="secondary"
        onPress={() => navigation.navigate("MyListings", undefined, { pop: true })}
      />
    );
  }
  if (listing.sentResponse?.isAccepted) {
    return (
      <>
        <Callout icon="check" tone="secondary" message={t("listings.detail.accepted", { alias })} />
        <Button
          label={t("listings.detail.openConnections")}
          onPress={() => openTab({ screen: "Connections", params: { page: "connections" } })}
        />
      </>
    );
  }
  if (listing.sentResponse)
    return <Callout icon="send" message={t("listings.detail.pending", { alias })} />;
  return (
    <>
      <Button
        label={t("listings.respond")}
        onPress={() => navigation.navigate("ListingResponse", { listingId: listing.id })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t("listings.detail.path", { alias })}
      </Text>
    </>
  );
}

function ListingBody({ listing }: { listing: PublicListing }) {
  const { t } = useTranslation();
  return (
    <ScrollBody footer={<Footer listing={listing} />}>
      <Card padding="xl">
        <ListingOverline listing={listing} />
        <Text variant="display" role="heading">
          {listing.headline}
        </Text>
        <Text variant="prose">{listing.body}</Text>
        {listing.interests.length > 0 && (
          <Row gap="sm" isWrapping>
            {listing.interests.map((interest) => (
              <Tag key={interest} label={t(`interests.${interest}`)} tone="secondary" />
            ))}
          </Row>
        )}
        <Divider />
        <MemberRow alias={listing.owner.alias} interests={listing.owner.publicInterests} />
      </Card>
      {listing.sentResponse && (
        <Section title={t("listings.detail.yourResponse")}>
          <Card>
            <Text variant="quote">{listing.sentResponse.text}</Text>
          </Card>
        </Section>
      )}
    </ScrollBody>
  );
}

export function ListingScreen({ route }: ScreenProps<"Listing">) {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  const action = query.data && !isAccessError(query.error) && <HeaderAction listing={query.data} />;
  return (
    <Screen title={t("listings.title")} action={action}>
      <QueryView query={query}>{(listing) => <ListingBody listing={listing} />}</QueryView>
    </Screen>
  );
}
