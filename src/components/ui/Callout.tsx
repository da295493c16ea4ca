import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

interface CalloutProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** A sentence that needs noticing. With the danger tone it is announced. */
export function Callout({ message, icon = "info", tone = "neutral" }: CalloutProps) {
  const { foreground } = tones[tone];
  const isAlert = tone === "danger";
  return (
    <View
      style={styles.callout(tone)}
      role={isAlert ? "alert" : undefined}
      aria-live={isAlert ? "assertive" : undefined}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="caption" color={foreground}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  callout: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: theme.colors[tones[tone].background],
  }),
}));
