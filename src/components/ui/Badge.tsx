import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

/** A count of new things. The control around it puts the count in its own label. */
export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: theme.colors.accent,
  },
}));
