import Svg, { Rect } from "react-native-svg";

import type { PublicGathering } from "@/services/generated/api";
import { pickBySeed } from "@/utils/text";

import { coverBackgrounds, coverDrawings } from "./coverDrawings";

interface CoverProps {
  gathering: Pick<PublicGathering, "id" | "type">;
  height: number;
  width?: number;
}

export function Cover({ gathering, height, width }: CoverProps) {
  return (
    <Svg
      width={width ?? "100%"}
      height={height}
      viewBox="0 0 390 180"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Rect width={390} height={180} fill={pickBySeed(coverBackgrounds, gathering.id)} />
      {coverDrawings[gathering.type]}
    </Svg>
  );
}
