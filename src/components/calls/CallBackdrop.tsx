import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { artColors } from "@/theme/tokens";

export function CallBackdrop() {
  const gradientId = useId();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="34%" r="65%">
          <Stop offset={0} stopColor={artColors.pine} />
          <Stop offset={0.5} stopColor={artColors.forest} />
          <Stop offset={1} stopColor={artColors.ink} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
