import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Lamp } from "@/components/art/Lamp";
import { Badge } from "@/components/ui/Badge";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { usePendingResponseCount } from "@/hooks/listings/usePendingResponseCount";
import { useUnreadNotificationCount } from "@/hooks/notifications/useUnreadNotificationCount";
import { useIsSignalActive } from "@/hooks/signal/useIsSignalActive";
import { useUnheardVoicemailCount } from "@/hooks/voicemail/useUnheardVoicemailCount";
import { radius, spacing } from "@/theme/tokens";

import type { TabParams } from "./params";

interface TabItem {
  name: keyof TabParams;
  icon?: IconName;
  badgeCount?: number;
}

const LAMP_SIZE = 62;

function RaisedLamp() {
  const isActive = useIsSignalActive();
  return (
    <View style={styles.lamp(isActive)}>
      <Lamp size={27} color={isActive ? "onAccent" : "onPrimary"} />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const items: TabItem[] = [
    { name: "Feed", icon: "book-open" },
    { name: "Agenda", icon: "calendar" },
    { name: "Signal" },
    {
      name: "Connections",
      icon: "users",
      badgeCount: usePendingResponseCount() + useUnheardVoicemailCount(),
    },
    { name: "Profile", icon: "user", badgeCount: useUnreadNotificationCount() },
  ];

  return (
    <View role="tablist" style={styles.bar(insets.bottom)}>
      {items.map(({ name, icon, badgeCount = 0 }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? "primary" : "textMuted";
        const label = t(`common.tabs.${name}`);
        return (
          <SpringPressable
            key={name}
            role="tab"
            label={badgeCount ? `${label}, ${badgeCount}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.item}
          >
            {icon ? <Icon name={icon} size={22} color={color} /> : <RaisedLamp />}
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={styles.badge}>
              <Badge count={badgeCount} />
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: "row",
    paddingBottom: Math.max(bottomInset, spacing.xs),
    borderTopWidth: 1,
    borderTopColor: theme.colors.outline,
    backgroundColor: theme.colors.background,
  }),
  item: {
    flex: 1,
    height: 54,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 11, lineHeight: 15, flexShrink: 0 },
  badge: { position: "absolute", top: 3, left: "56%" },
  lamp: (isActive: boolean) => ({
    width: LAMP_SIZE,
    height: LAMP_SIZE,
    marginBottom: -3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: theme.colors.background,
    backgroundColor: isActive ? theme.colors.accent : theme.colors.primary,
    boxShadow: `0 0 18px ${isActive ? theme.colors.accent : theme.colors.transparent}`,
  }),
}));
