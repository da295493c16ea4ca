import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useListingResponses } from "@/hooks/listings/useListings";
import { type ListingResponseState, listingResponseStateValues } from "@/services/generated/api";
import { spacing } from "@/theme/tokens";

import { ListingResponseCard } from "./ListingResponseCard";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function ListingResponsesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<ListingResponseState>("pending");
  const responses = useListingResponses(state);

  const empty = (
    <EmptyState
      scene="letter"
      title={t(`listings.responses.empty.${state}.title`)}
      message={t(`listings.responses.empty.${state}.message`)}
    >
      <Button
        label={t("listings.responses.openOwn")}
        tone="secondary"
        onPress={() => navigation.navigate("MyListings")}
      />
    </EmptyState>
  );
  const footer = state === "pending" && responses.data?.length !== 0 && (
    <Text variant="caption" color="textMuted" align="center">
      {t("listings.responses.explanation")}
    </Text>
  );

  return (
    <Column gap="none" isFlexible>
      <View style={styles.filter}>
        <SegmentedControl
          label={t("listings.responses.filter")}
          options={listingResponseStateValues.map((value) => ({
            value,
            label: t(`listings.responses.states.${value}`),
          }))}
          value={state}
          onChange={setState}
        />
      </View>
      <PagedList
        key={state}
        query={responses}
        getKey={({ id }) => id}
        empty={empty}
        footer={footer}
        renderItem={(response) => <ListingResponseCard response={response} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
