import { StyleSheet, useWindowDimensions } from "react-native";
import Svg from "react-native-svg";

import { artColors } from "@/theme/tokens";

import { GlowCircle } from "../art/Glow";

/** Fills its parent with a glow that is centred behind the avatar. */
export function CallBackdrop() {
  const { height } = useWindowDimensions();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <GlowCircle cx="50%" cy="34%" radius={height} opacity={1} color={artColors.pine} />
    </Svg>
  );
}
