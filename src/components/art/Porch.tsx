import { Circle, G, Path, Rect } from "react-native-svg";

import { artColors } from "@/theme/tokens";

import { GlowCircle } from "./Glow";

const { apricot, brick, cream, forest, gold, ink, paleGold, sage } = artColors;
const BOARD_TOPS = Array.from({ length: 14 }, (_, index) => index * 32);

/** A doorway at night, on a 390 × 460 canvas. */
export function Porch({ isLit }: { isLit: boolean }) {
  const glass = isLit ? paleGold : ink;
  return (
    <G>
      <Rect width={390} height={460} fill={forest} />
      {BOARD_TOPS.map((top) => (
        <Rect key={top} y={top} width={390} height={2} fill={ink} opacity={0.4} />
      ))}
      {isLit && <GlowCircle cx={294} cy={210} radius={175} opacity={0.75} />}
      <Path d="M86 420V210a73 73 0 0 1 146 0v210z" fill={cream} />
      <Path d="M96 420V210a63 63 0 0 1 126 0v210z" fill={brick} />
      <Path d="M116 222v-12a43 43 0 0 1 41-43v55zM161 167a43 43 0 0 1 41 43v12h-41z" fill={glass} />
      <Rect x={116} y={245} width={86} height={150} rx={6} fill={ink} opacity={0.14} />
      <Circle cx={211} cy={317} r={5} fill={gold} />
      <Path
        d="M279 196h30l-4 40h-22z"
        fill={isLit ? cream : forest}
        stroke={ink}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M294 162v18M272 196l22-17 22 17z"
        fill={ink}
        stroke={ink}
        strokeWidth={4}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {isLit && <Path d="M294 206c4 6 5 10 5 13a5 6 0 0 1-10 0c0-3 1-7 5-13z" fill={apricot} />}
      <Path
        d="M302 384c-22-14-30-36-24-60 20 10 28 34 24 60zM302 384c-2-30 6-56 28-70 6 26-4 52-28 70z"
        fill={sage}
      />
      <Path d="M282 383h41l-6 37h-29z" fill={apricot} />
      <Rect y={420} width={390} height={40} fill={ink} />
    </G>
  );
}
