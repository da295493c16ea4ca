import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/theme/themes";

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  children: ReactNode;
}

const STROKE_WIDTH = 7;

export function ProgressRing({ size, fraction, color, children }: ProgressRingProps) {
  const { theme } = useUnistyles();
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE_WIDTH / 2,
    fill: "none",
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={styles.ring(size)}>
      <View style={styles.canvas} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.colors.outline} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={theme.colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
  }),
  canvas: { position: "absolute", top: 0, left: 0 },
});
