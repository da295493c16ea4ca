import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "@/theme/tokens";

import { Badge } from "./Badge";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ value: tabValue, label, badgeCount = 0 }) => (
            <SpringPressable
              key={tabValue}
              role="tab"
              label={badgeCount ? `${label}, ${badgeCount}` : label}
              aria-selected={tabValue === value}
              onPress={() => onChange(tabValue)}
              style={styles.tab(tabValue === value)}
            >
              <Text variant="bodyStrong" color={tabValue === value ? "text" : "textMuted"}>
                {label}
              </Text>
              <Badge count={badgeCount} />
            </SpringPressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: theme.colors.outline },
  tabs: { flexDirection: "row", gap: 20, paddingHorizontal: spacing.lg },
  tab: (isSelected: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: isSelected ? theme.colors.primary : "transparent",
  }),
}));
