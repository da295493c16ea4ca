import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { radius, sizes, spacing } from "@/theme/tokens";

import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { hasLargeText } = useScreenSize();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track(hasLargeText)}>
      {options.map((option) => (
        <SpringPressable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment(option.value === value, hasLargeText)}
        >
          <Text
            variant="captionStrong"
            color={option.value === value ? "text" : "textMuted"}
            align="center"
          >
            {option.label}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isVertical: boolean) => ({
    flexDirection: isVertical ? "column" : "row",
    padding: 3,
    borderRadius: isVertical ? radius.sheet : radius.round,
    backgroundColor: theme.colors.surfaceMuted,
  }),
  segment: (isSelected: boolean, isVertical: boolean) => ({
    flex: isVertical ? undefined : 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.outlineStrong : "transparent",
    backgroundColor: isSelected ? theme.colors.surfaceRaised : "transparent",
  }),
}));
