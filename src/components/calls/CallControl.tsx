import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "../ui/Icon";
import { SpringPressable } from "../ui/SpringPressable";
import { Text } from "../ui/Text";
import { type Tone, tones } from "../ui/tones";

const DIAMETER = 70;

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Makes the control a switch. */
  isOn?: boolean;
}

export function CallControl({
  icon,
  label,
  onPress,
  tone = "nightTranslucent",
  isOn,
}: CallControlProps) {
  const shownTone = isOn ? "nightSelected" : tone;
  return (
    <SpringPressable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      style={styles.control}
    >
      <View style={styles.circle(shownTone)}>
        <Icon name={icon} size={26} color={tones[shownTone].foreground} />
      </View>
      <Text
        variant="caption"
        color="onNightMuted"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: { flex: 1, alignItems: "center", gap: spacing.sm },
  circle: (tone: Tone) => ({
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: theme.colors[tones[tone].background],
  }),
  label: { textTransform: "lowercase" },
}));
