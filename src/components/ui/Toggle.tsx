import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, sizes } from "@/theme/tokens";

import { SpringPressable } from "./SpringPressable";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with no visible label, for the end of a ListRow. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <SpringPressable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={styles.track(isOn)}>
        <View style={styles.thumb(isOn)} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: (isOn: boolean) => ({
    width: 50,
    padding: 3,
    alignItems: isOn ? "flex-end" : "flex-start",
    borderRadius: radius.round,
    backgroundColor: isOn ? theme.colors.primary : theme.colors.outlineStrong,
  }),
  thumb: (isOn: boolean) => ({
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: isOn ? theme.colors.onPrimary : theme.colors.textMuted,
  }),
}));
