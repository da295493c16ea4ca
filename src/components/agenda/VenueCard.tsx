import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getAdapters } from "@/adapters/adapters";
import type { MappedGathering } from "@/hooks/agenda/useMappedGatherings";
import { openDirections } from "@/services/directions";
import { radius } from "@/theme/tokens";

import { Cover } from "../art/Cover";
import { formatStartDateAndTime, getGatheringTitle } from "../gatherings/gatheringStatus";
import { Card, Divider } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { SpringPressable } from "../ui/SpringPressable";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const COVER_SIZE = 56;

export function VenueCard({ item: { gathering, venue } }: { item: MappedGathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getGatheringTitle(gathering);
  const when = formatStartDateAndTime(gathering);
  const isApproximate = !venue.pin && getAdapters().Map !== null;

  return (
    <Card padding="md">
      <SpringPressable
        label={`${title}, ${when}`}
        onPress={() => navigation.navigate("Gathering", { gatheringId: gathering.id })}
      >
        <Row>
          <View style={styles.cover}>
            <Cover gathering={gathering} width={COVER_SIZE} height={COVER_SIZE} />
          </View>
          <Column gap="none" isFlexible>
            <Text variant="monoLabel" color="textMuted">
              {when}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </Row>
      </SpringPressable>
      <Divider />
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{venue.address}</Text>
          <Text variant="caption" color="textMuted">
            {gathering.neighbourhood}
            {isApproximate && ` · ${t("agenda.map.approximate")}`}
          </Text>
        </Column>
        <IconButton
          icon="navigation"
          tone="secondary"
          label={t("agenda.map.directionsTo", { title })}
          onPress={() => openDirections(venue)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.sm, overflow: "hidden" } });
