import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { radius, sizes } from "@/theme/tokens";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { RowText } from "./RowText";
import { SpringPressable } from "./SpringPressable";
import { Row } from "./Stack";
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
  const { hasLargeText } = useScreenSize();
  const content = (
    <Row isWrapping={hasLargeText} style={styles.row}>
      {!hasLargeText && (
        <View style={styles.tile(tone)}>
          <Icon name={icon} size={18} color={tones[tone].foreground} />
        </View>
      )}
      <RowText title={title} subtitle={subtitle} />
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
