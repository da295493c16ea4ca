import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { WeeklySlot } from "@/services/generated/api";

import { formatWeekday, listDayRanges, MINUTES_PER_DAY, WEEKDAYS } from "./weeklySlots";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const DAY_HEIGHT = 60;
const MIN_RANGE_HEIGHT = 3;

const convertToHeight = (minuteCount: number) => (DAY_HEIGHT * minuteCount) / MINUTES_PER_DAY;

/** One column per day, with midnight at the top. The slot list gives the same times as text. */
export function WeekChart({ slots }: { slots: WeeklySlot[] }) {
  return (
    <Row gap="xs" aria-hidden>
      {WEEKDAYS.map((weekday) => (
        <Column key={weekday} gap="xs" isFlexible>
          <View style={styles.day}>
            {listDayRanges(slots, weekday).map(({ startMin, endMin }, index) => (
              <View
                key={index}
                style={styles.range(convertToHeight(startMin), convertToHeight(endMin - startMin))}
              />
            ))}
          </View>
          <Text variant="monoLabel" color="textMuted" align="center">
            {formatWeekday(weekday, "EEEEE")}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  day: {
    height: DAY_HEIGHT,
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: theme.colors.surfaceMuted,
  },
  range: (top: number, height: number) => ({
    position: "absolute",
    top,
    left: 0,
    right: 0,
    height: Math.max(height, MIN_RANGE_HEIGHT),
    borderRadius: 4,
    backgroundColor: theme.colors.primary,
  }),
}));
