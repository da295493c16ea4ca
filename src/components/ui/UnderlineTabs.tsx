import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { sizes, spacing } from "@/theme/tokens";

import { Badge } from "./Badge";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that overflow the screen scroll, and the selected one is kept in view. */
export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  const { isNarrow } = useScreenSize();
  const scrollView = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // 0 for the first tab and 1 for the last, so that each end scrolls flush with the screen.
  const scrollFraction = tabs.findIndex((tab) => tab.value === value) / (tabs.length - 1);
  const scrollOffset = Math.max(0, contentWidth - barWidth) * scrollFraction;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <View style={styles.bar} onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setContentWidth}
      >
        <View role="tablist" style={styles.tabs(isNarrow)}>
          {tabs.map(({ value: tabValue, label, badgeCount = 0 }) => (
            <SpringPressable
              key={tabValue}
              role="tab"
              label={badgeCount ? `${label}, ${badgeCount}` : label}
              aria-selected={tabValue === value}
              onPress={() => onChange(tabValue)}
              style={styles.tab(tabValue === value)}
            >
              <Text
                variant={isNarrow ? "captionStrong" : "bodyStrong"}
                color={tabValue === value ? "text" : "textMuted"}
                maxFontSizeMultiplier={1.4}
              >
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
  tabs: (isNarrow: boolean) => ({
    flexDirection: "row",
    gap: isNarrow ? spacing.md : spacing.lg,
    paddingHorizontal: spacing.lg,
  }),
  tab: (isSelected: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: isSelected ? theme.colors.primary : "transparent",
  }),
}));
