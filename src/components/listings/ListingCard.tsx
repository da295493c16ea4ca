import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { PublicListing } from "@/services/generated/api";
import { spacing } from "@/theme/tokens";

import { ListingOverline } from "./ListingOverline";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card, Divider } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { SpringPressable } from "../ui/SpringPressable";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const MAX_BODY_LINE_COUNT = 4;

function ResponseControl({ listing }: { listing: PublicListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (listing.isOwner) return <Tag label={t("listings.tags.own")} />;
  if (listing.sentResponse?.isAccepted)
    return <Tag label={t("listings.tags.accepted")} icon="check" tone="secondary" />;
  if (listing.sentResponse) return <Tag label={t("listings.tags.sent")} icon="send" />;
  return (
    <Button
      label={t("listings.respond")}
      accessibilityLabel={t("listings.respondTo", { alias: listing.owner.alias })}
      tone="secondary"
      isCompact
      onPress={() => navigation.navigate("ListingResponse", { listingId: listing.id })}
    />
  );
}

export function ListingCard({ listing }: { listing: PublicListing }) {
  const navigation = useNavigation();
  const { id, headline, body, owner } = listing;
  return (
    <Card>
      <SpringPressable
        label={`${headline}. ${body}`}
        onPress={() => navigation.navigate("Listing", { listingId: id })}
        style={styles.summary}
      >
        <ListingOverline listing={listing} />
        <Text variant="title">{headline}</Text>
        <Text variant="prose" numberOfLines={MAX_BODY_LINE_COUNT}>
          {body}
        </Text>
      </SpringPressable>
      {!listing.isOwner && (
        <View style={styles.menu}>
          <ReportMenuButton targetType="listing" targetId={id} alias={owner.alias} />
        </View>
      )}
      <Divider />
      <MemberRow alias={owner.alias} interests={owner.publicInterests}>
        <ResponseControl listing={listing} />
      </MemberRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  menu: { position: "absolute", top: 0, right: spacing.xs },
});
