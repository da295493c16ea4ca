import { View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { artColors } from "@/theme/tokens";

import { Lamp } from "../art/Lamp";

const LAMP_SIZE = 96;
const GLOW_RADIUS = 260;

export function GlowingLamp() {
  return (
    <View style={styles.lamp} aria-hidden>
      <View style={styles.glow}>
        <Svg width={GLOW_RADIUS * 2} height={GLOW_RADIUS * 2}>
          <Defs>
            <RadialGradient id="phoneAwayGlow">
              <Stop offset={0} stopColor={artColors.gold} stopOpacity={0.22} />
              <Stop offset={0.5} stopColor={artColors.gold} stopOpacity={0.08} />
              <Stop offset={1} stopColor={artColors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill="url(#phoneAwayGlow)" />
        </Svg>
      </View>
      <View>
        <Lamp size={LAMP_SIZE} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lamp: { width: LAMP_SIZE, height: LAMP_SIZE },
  glow: {
    position: "absolute",
    top: LAMP_SIZE / 2 - GLOW_RADIUS,
    left: LAMP_SIZE / 2 - GLOW_RADIUS,
    width: GLOW_RADIUS * 2,
    height: GLOW_RADIUS * 2,
    pointerEvents: "none",
  },
});
