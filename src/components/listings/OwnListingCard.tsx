import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type ListingAction, useListingAction } from "@/hooks/listings/useListingActions";
import { openTab } from "@/navigation/stack";
import type { ListingState, OwnListing } from "@/services/generated/api";
import { showDialog } from "@/stores/dialog.store";
import { formatDate } from "@/utils/dates";

import { ListingOverline } from "./ListingOverline";
import { Button } from "../ui/Button";
import { Card, Divider } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Column, Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import type { Tone } from "../ui/tones";

const STATE_TONES: Record<ListingState, Tone> = {
  active: "secondary",
  paused: "neutral",
  expired: "warning",
};

const STATE_ACTIONS: Record<ListingState, ListingAction[]> = {
  active: ["pause", "renew"],
  paused: ["resume", "renew"],
  expired: ["renew"],
};

function ListingActions({ listing: { id, headline, state } }: { listing: OwnListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useListingAction(id);

  function confirmDeletion() {
    showDialog({
      title: t("listings.own.deleteTitle"),
      message: t("listings.own.deleteMessage"),
      actions: [
        {
          label: t("listings.own.actions.delete"),
          tone: "danger",
          onPress: () => change.mutate("delete"),
        },
      ],
    });
  }

  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Row gap="sm">
        {STATE_ACTIONS[state].map((action) => (
          <Button
            key={action}
            label={t(`listings.own.actions.${action}`)}
            accessibilityLabel={`${t(`listings.own.actions.${action}`)}, ${headline}`}
            tone="secondary"
            isCompact
            isBusy={change.isPending && change.variables === action}
            onPress={() => change.mutate(action)}
          />
        ))}
      </Row>
      <Row gap="none">
        <IconButton
          icon="edit-2"
          tone="plainMuted"
          label={`${t("listings.edit")}, ${headline}`}
          onPress={() => navigation.navigate("ListingEditor", { listingId: id })}
        />
        <IconButton
          icon="trash-2"
          tone="plainMuted"
          label={`${t("listings.own.actions.delete")}, ${headline}`}
          onPress={confirmDeletion}
        />
      </Row>
    </Row>
  );
}

export function OwnListingCard({ listing }: { listing: OwnListing }) {
  const { t } = useTranslation();
  const { headline, state, pendingResponseCount } = listing;

  return (
    <Card>
      <Column gap="sm">
        <ListingOverline listing={listing} />
        <Text variant="title">{headline}</Text>
        <Text variant="prose" numberOfLines={2}>
          {listing.body}
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        <Tag label={t(`listings.own.states.${state}`)} tone={STATE_TONES[state]} />
        <Text variant="caption" color="textMuted">
          {t(state === "expired" ? "listings.own.expired" : "listings.own.expires", {
            date: formatDate(listing.expiresAt, "d MMMM"),
          })}
        </Text>
      </Row>
      {pendingResponseCount > 0 && (
        <ListRow
          icon="mail"
          tone="warning"
          title={t("listings.own.pendingResponses", { count: pendingResponseCount })}
          onPress={() => openTab({ screen: "Connections", params: { page: "responses" } })}
        />
      )}
      <Divider />
      <ListingActions listing={listing} />
    </Card>
  );
}
