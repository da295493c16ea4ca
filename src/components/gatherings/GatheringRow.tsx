import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { PublicGathering } from "@/services/generated/api";
import { radius, sizes, spacing } from "@/theme/tokens";

import { formatStartDateAndTime, getGatheringTitle } from "./gatheringStatus";
import { Cover } from "../art/Cover";
import { Card } from "../ui/Card";
import { SpringPressable } from "../ui/SpringPressable";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const THUMBNAIL_SIZE = 88;

interface GatheringRowProps {
  gathering: PublicGathering;
  /** Defaults to the date and time. */
  overline?: string;
  /** A tag or button beside the neighbourhood. */
  children?: ReactNode;
}

/** A compact card that opens the gathering. */
export function GatheringRow({ gathering, overline, children }: GatheringRowProps) {
  const navigation = useNavigation();
  const title = getGatheringTitle(gathering);
  const when = overline ?? formatStartDateAndTime(gathering);

  const openGathering = () => navigation.navigate("Gathering", { gatheringId: gathering.id });

  return (
    <Card padding="md">
      <Row>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openGathering}
          style={styles.thumbnail}
        >
          <Cover gathering={gathering} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        </Pressable>
        <Column gap="none" isFlexible>
          <SpringPressable
            label={`${title}, ${when}`}
            onPress={openGathering}
            style={styles.heading}
          >
            <Text variant="monoLabel" color="textMuted">
              {when}
            </Text>
            <Text variant="heading" numberOfLines={3}>
              {title}
            </Text>
          </SpringPressable>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="caption" color="textMuted">
              {gathering.neighbourhood}
            </Text>
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.md, overflow: "hidden" },
  heading: { minHeight: sizes.touchTarget, gap: 2, paddingBottom: spacing.xs },
});
