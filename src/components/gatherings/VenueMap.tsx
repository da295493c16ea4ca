import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getAdapters } from "@/adapters/adapters";
import type { Coordinates } from "@/adapters/location";
import { radius, spacing } from "@/theme/tokens";

import { Lamp } from "../art/Lamp";

const STREET_SPAN = 0.006;
const NEIGHBOURHOOD_SPAN = 0.03;

interface VenueMapProps {
  pin: Coordinates | null;
  /** Shown when there is no pin. */
  centre: Coordinates;
  /** Makes the map movable, and reports where it is tapped. */
  onPress?: (coordinates: Coordinates) => void;
}

export function VenueMap({ pin, centre, onPress }: VenueMapProps) {
  const { t } = useTranslation();
  const adapters = getAdapters();
  if (!adapters.Map) return null;
  const { lat, lng } = pin ?? centre;
  const span = pin ? STREET_SPAN : NEIGHBOURHOOD_SPAN;
  const content = (
    <View style={styles.marker}>
      <Lamp size={22} color="onAccent" />
    </View>
  );
  return (
    <View style={styles.frame}>
      <adapters.Map
        region={{ lat, lng, latSpan: span, lngSpan: span }}
        markers={pin ? [{ ...pin, id: "venue", label: t("gatherings.editor.pin"), content }] : []}
        isInteractive={Boolean(onPress)}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { height: 160, borderRadius: radius.md, overflow: "hidden" },
  marker: {
    padding: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.accent,
  },
}));
