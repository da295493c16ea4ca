import Svg, { Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/theme/themes";

import { LAMP_FLAME_PATH, LAMP_FRAME_PATH } from "./lampPaths";

export function Lamp({ size, color }: { size: number; color: ColorName }) {
  const { theme } = useUnistyles();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={LAMP_FRAME_PATH}
        fill="none"
        stroke={theme.colors[color]}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LAMP_FLAME_PATH} fill={theme.colors[color]} />
    </Svg>
  );
}
