import { useId } from "react";
import { View } from "react-native";
import Svg, { Circle, type CircleProps, Defs, RadialGradient, Stop } from "react-native-svg";

import { artColors } from "@/theme/tokens";

interface GlowProps {
  radius: number;
  /** At the centre. It falls to 0 at `radius`. */
  opacity: number;
  color?: string;
}

/** A disc of light inside an Svg. */
export function GlowCircle({
  cx,
  cy,
  radius,
  opacity,
  color = artColors.gold,
}: GlowProps & Pick<CircleProps, "cx" | "cy">) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={cx} cy={cy} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A disc of light that is centred on its parent view, takes no space, and may overflow it. */
export function Glow(props: GlowProps) {
  const { radius } = props;
  const style = {
    position: "absolute",
    top: "50%",
    left: "50%",
    marginTop: -radius,
    marginLeft: -radius,
    width: 2 * radius,
    height: 2 * radius,
    pointerEvents: "none",
  } as const;
  return (
    <View style={style} aria-hidden>
      <Svg width={2 * radius} height={2 * radius}>
        <GlowCircle cx={radius} cy={radius} {...props} />
      </Svg>
    </View>
  );
}
