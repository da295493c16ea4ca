import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "@/theme/tokens";

export const BAR_COUNT = 32;
const MAX_BAR_HEIGHT = 32;
const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** From 0 to 100. Any number of levels is resampled to BAR_COUNT bars. */
  levels: number[];
  /** The share of the bars that is highlighted, from 0 to 1. */
  fraction: number;
}

function computeBarHeights(levels: number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const start = Math.floor((index * levels.length) / BAR_COUNT);
    const end = Math.ceil(((index + 1) * levels.length) / BAR_COUNT);
    const meanLevel =
      levels.slice(start, end).reduce((sum, level) => sum + level, 0) / Math.max(1, end - start);
    return Math.max(MIN_BAR_HEIGHT, Math.round((MAX_BAR_HEIGHT * meanLevel) / 100));
  });
}

export function Waveform({ levels, fraction }: WaveformProps) {
  return (
    <View style={styles.bars} aria-hidden>
      {computeBarHeights(levels).map((height, index) => (
        <View key={index} style={styles.bar(height, index < fraction * BAR_COUNT)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bars: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: MAX_BAR_HEIGHT,
  },
  bar: (height: number, isHighlighted: boolean) => ({
    width: "1.9%",
    height,
    borderRadius: radius.round,
    backgroundColor: theme.colors[isHighlighted ? "primary" : "outlineStrong"],
  }),
}));
