import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import { artColors, radius } from "@/theme/tokens";

import { Porch } from "./Porch";

const { apricot, brick, cream, gold, ink, moss, navy, pine, plum, sage } = artColors;
const WIDTH = 156;
const HEIGHT = 184;
const COMPACT_SCALE = 0.55;
const PORCH_SCALE = "scale(0.4)";

function Room({ wall }: { wall: string }) {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={wall} />
      <Rect y={150} width={WIDTH} height={34} fill={ink} opacity={0.35} />
    </>
  );
}

const SCENES = {
  porch: (
    <G transform={PORCH_SCALE}>
      <Porch isLit />
    </G>
  ),
  closedDoor: (
    <G transform={PORCH_SCALE}>
      <Porch isLit={false} />
    </G>
  ),
  chairs: (
    <>
      <Room wall={brick} />
      <Path d="M78 0v46" stroke={ink} strokeWidth={2} />
      <Path d="M70 62 46 112h64L86 62z" fill={gold} opacity={0.3} />
      <Path d="M60 62a18 18 0 0 1 36 0z" fill={gold} />
      <Path
        d="M50 112h56M78 112v38M66 150h24"
        stroke={cream}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M20 94v56M20 126h22v24M136 94v56M136 126h-22v24"
        stroke={sage}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M60 101h11v8H60zM85 101h11v8H85z" fill={cream} />
    </>
  ),
  letter: (
    <>
      <Room wall={plum} />
      <Rect x={44} y={56} width={68} height={70} rx={4} fill={cream} />
      <Path
        d="M55 70h46M55 80h46M55 90h28"
        stroke={plum}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.5}
      />
      <Path d="M30 92l48 30 48-30v54a4 4 0 0 1-4 4H34a4 4 0 0 1-4-4z" fill={apricot} />
      <Circle cx={78} cy={123} r={9} fill={brick} />
    </>
  ),
  telephone: (
    <>
      <Room wall={navy} />
      <Path d="M54 102h48l18 48H36z" fill={gold} />
      <Path d="M30 98c0-28 96-28 96 0v6h-22V92H52v12H30z" fill={cream} />
      <Circle cx={78} cy={127} r={16} fill={cream} />
      <Circle cx={78} cy={127} r={6} fill={brick} />
      <Path
        d="M64 58q14-10 28 0M54 46q24-17 48 0"
        stroke={sage}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </>
  ),
  photos: (
    <>
      <Room wall={pine} />
      <Rect
        x={30}
        y={62}
        width={66}
        height={78}
        rx={4}
        fill={sage}
        transform="rotate(-12 63 101)"
      />
      <G transform="rotate(8 90 104)">
        <Rect x={56} y={64} width={68} height={80} rx={4} fill={cream} />
        <Rect x={62} y={70} width={56} height={54} fill={apricot} />
        <Circle cx={103} cy={85} r={7} fill={gold} />
        <Path d="M62 124l20-28 14 18 8-8 14 18z" fill={brick} />
      </G>
    </>
  ),
  calendar: (
    <>
      <Room wall={moss} />
      <Rect x={36} y={62} width={84} height={88} rx={8} fill={cream} />
      <Path d="M36 86V70a8 8 0 0 1 8-8h68a8 8 0 0 1 8 8v16z" fill={brick} />
      <Path d="M56 54v16M100 54v16" stroke={ink} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M54 102h49M54 118h49M54 134h33"
        stroke={sage}
        strokeWidth={8}
        strokeLinecap="round"
        strokeDasharray={[0.1, 16]}
      />
      <Circle cx={86} cy={118} r={8} fill={gold} />
    </>
  ),
  rain: (
    <>
      <Room wall={navy} />
      <Path
        d="M44 40l-4 12M78 22l-4 12M112 42l-4 12M20 112l-4 12M140 112l-4 12M24 72l-4 12M138 74l-4 12"
        stroke={sage}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M78 96v42a9 9 0 0 1-18 0"
        stroke={cream}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M30 104a48 48 0 0 1 96 0q-16-12-32 0-16-12-32 0-16-12-32 0z" fill={gold} />
    </>
  ),
};

export type SceneName = keyof typeof SCENES;

/** A small picture in an arched frame, for empty states. It shrinks to keep the next step in view. */
export function Scene({ name }: { name: SceneName }) {
  const { isShort, hasLargeText } = useScreenSize();
  const scale = isShort || hasLargeText ? COMPACT_SCALE : 1;
  return (
    <View style={styles.arch(scale)} aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {SCENES[name]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arch: (scale: number) => ({
    overflow: "hidden",
    borderTopLeftRadius: (WIDTH / 2) * scale,
    borderTopRightRadius: (WIDTH / 2) * scale,
    borderBottomLeftRadius: radius.md * scale,
    borderBottomRightRadius: radius.md * scale,
  }),
});
