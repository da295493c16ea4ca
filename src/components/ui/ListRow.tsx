import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, sizes } from "@/theme/tokens";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { type Tone, tones } from "./tones";

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  tone?: Tone;
  badgeCount?: number;
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A row inside a Card: a fact, a setting or a link. */
export function ListRow({
  icon,
  title,
  subtitle,
  tone = "secondary",
  badgeCount = 0,
  onPress,
  children,
}: ListRowProps) {
  const content = (
    <Row style={styles.row}>
      <View style={styles.tile(tone)}>
        <Icon name={icon} size={18} color={tones[tone].foreground} />
      </View>
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Badge count={badgeCount} />
      {children}
      {onPress && <Icon name="chevron-right" size={18} color="textMuted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <SpringPressable
      label={[title, subtitle, badgeCount].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: sizes.touchTarget },
  tile: (tone: Tone) => ({
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    backgroundColor: theme.colors[tones[tone].background],
  }),
}));
