import { type ComponentType, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import type { MapMarker, MapProps } from "@/adapters/views";
import type { MappedGathering } from "@/hooks/agenda/useMappedGatherings";
import { radius, sizes, spacing } from "@/theme/tokens";

import {
  type Cluster,
  computeZoom,
  createClusterIndex,
  createRegionAtZoom,
  fitRegion,
  listClusters,
} from "./clusters";
import { VenueCard } from "./VenueCard";
import { Lamp } from "../art/Lamp";
import { getGatheringTitle } from "../gatherings/gatheringStatus";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

interface ClusterMapProps {
  MapComponent: ComponentType<MapProps>;
  /** Must not be empty. */
  items: MappedGathering[];
}

function ClusterPin({ count, isSelected }: { count: number; isSelected: boolean }) {
  const color = isSelected ? "onAccent" : "onPrimary";
  return (
    <View style={styles.pin(isSelected)}>
      {count === 1 ? (
        <Lamp size={22} color={color} />
      ) : (
        <Text variant="heading" color={color} allowFontScaling={false}>
          {count}
        </Text>
      )}
    </View>
  );
}

export function ClusterMap({ MapComponent, items }: ClusterMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mapWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [region, setRegion] = useState(() => fitRegion(items));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const index = useMemo(() => createClusterIndex(items), [items]);

  const isSelected = ({ gathering }: MappedGathering) => selectedIds.includes(gathering.id);
  const selectedItems = items.filter(isSelected);

  function createMarker(cluster: Cluster<MappedGathering>): MapMarker {
    const gatherings = cluster.items.map(({ gathering }) => gathering);
    const ids = gatherings.map(({ id }) => id);
    const { lat, lng, expansionZoom } = cluster;
    const count = gatherings.length;
    return {
      id: ids.join(),
      lat,
      lng,
      label:
        count > 1 ? t("agenda.map.cluster", { count }) : gatherings.map(getGatheringTitle).join(),
      content: <ClusterPin count={count} isSelected={cluster.items.some(isSelected)} />,
      onPress() {
        if (expansionZoom === null) setSelectedIds(ids);
        else setRegion(createRegionAtZoom(cluster, expansionZoom, mapWidth));
      },
    };
  }

  return (
    <Column style={styles.container(insets.bottom)}>
      <View style={styles.frame}>
        <MapComponent
          region={region}
          markers={listClusters(index, computeZoom(region, mapWidth)).map(createMarker)}
          isInteractive
          onRegionChange={setRegion}
        />
        <View style={styles.control}>
          <IconButton
            icon="maximize"
            label={t("agenda.map.showAll")}
            onPress={() => setRegion(fitRegion(items))}
          />
        </View>
      </View>
      {selectedItems.length > 0 ? (
        <ScrollView style={styles.cards}>
          <Column gap="sm">
            {selectedItems.map((item) => (
              <VenueCard key={item.gathering.id} item={item} />
            ))}
          </Column>
        </ScrollView>
      ) : (
        <Text color="textMuted" align="center">
          {t("agenda.map.hint", { count: items.length })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (bottomInset: number) => ({
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + bottomInset,
  }),
  frame: { flex: 1, borderRadius: radius.card, overflow: "hidden" },
  control: { position: "absolute", top: spacing.md, right: spacing.md },
  cards: { flexGrow: 0, maxHeight: "45%" },
  pin: (isSelected: boolean) => ({
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.primary,
  }),
}));
