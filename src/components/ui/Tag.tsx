import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps) {
  const { foreground } = tones[tone];
  return (
    <View style={styles.tag(tone)}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: theme.colors[tones[tone].background],
  }),
}));
