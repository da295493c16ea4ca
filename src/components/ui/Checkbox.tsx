import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "@/theme/tokens";

import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <SpringPressable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={styles.box(isChecked)}>
        {isChecked && <Icon name="check" size={18} color="onPrimary" />}
      </View>
      <Text variant="bodyStrong">{label}</Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: (isChecked: boolean) => ({
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
    borderColor: isChecked ? theme.colors.primary : theme.colors.textMuted,
    backgroundColor: isChecked ? theme.colors.primary : "transparent",
  }),
}));
