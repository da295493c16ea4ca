/** One drawing per gathering type, on a 390 × 180 canvas. A thumbnail shows its central square. */
import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { GatheringType } from "@/services/generated/api";
import { artColors } from "@/theme/tokens";

const { apricot, brick, cream, gold, ink, moss, navy, pine, plum, sage } = artColors;
const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** Repeats a motif at each x. The motif is drawn around x = 0 and takes an accent colour. */
function repeatMotif(positions: number[], draw: (accent: string, index: number) => ReactElement) {
  const accents = [apricot, gold, sage];
  return positions.map((x, index) => (
    <G key={x} transform={`translate(${x} 0)`}>
      {draw(accents[index % accents.length] ?? gold, index)}
    </G>
  ));
}

function drawPlate(y: number, soup: string) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Circle r={36} fill={cream} />
      <Circle r={27} {...LINE} stroke={apricot} opacity={0.4} />
      <Circle r={17} fill={soup} />
      <Path d="M-9 2q4-9 9-1t9-3" {...LINE} stroke={cream} strokeWidth={2.5} />
      <Path d="M-7-9l4-2M6 8l4-2M-8 9l3 1" {...LINE} stroke={pine} strokeWidth={3} />
      <Path d="M-48-22v44M48-22v44" {...LINE} stroke={cream} strokeWidth={4} opacity={0.85} />
    </G>
  );
}

const table = <Rect y={144} width={390} height={36} fill={ink} opacity={0.28} />;

export const coverDrawings: Record<GatheringType, ReactElement> = {
  dinner: (
    <>
      <Rect y={70} width={390} height={40} fill={ink} opacity={0.16} />
      {repeatMotif([71, 195, 319], (accent) => (
        <G>
          {drawPlate(24, accent)}
          <Circle cy={90} r={17} fill={gold} opacity={0.28} />
          <Circle cy={90} r={7} fill={cream} />
          <Circle cy={90} r={3} fill={gold} />
        </G>
      ))}
      {repeatMotif([9, 133, 257, 381], (accent) => drawPlate(156, accent))}
    </>
  ),
  coffee: (
    <>
      {table}
      {repeatMotif([65, 195, 325], (accent) => (
        <G>
          <Path
            d="M-12 64q-9-10 0-19t0-19M10 64q-9-10 0-19t0-19"
            {...LINE}
            stroke={cream}
            strokeWidth={4}
            opacity={0.6}
          />
          <Circle cx={37} cy={104} r={13} {...LINE} stroke={cream} strokeWidth={7} />
          <Path d="M-36 80h72v26a36 36 0 0 1-72 0z" fill={cream} />
          <Rect x={-36} y={92} width={72} height={12} fill={accent} />
          <Rect x={-46} y={138} width={92} height={8} rx={4} fill={accent} />
        </G>
      ))}
    </>
  ),
  walk: (
    <>
      <Circle cx={228} cy={58} r={30} fill={gold} />
      <Path d="M0 112Q90 58 190 100t200-14v94H0z" fill={sage} />
      <Path d="M0 136q110-40 210-4t180-10v58H0z" fill={moss} />
      <Path d="M0 160q130-22 230-4t160-4v28H0z" fill={pine} />
      {repeatMotif([40, 148, 318], () => (
        <Path d="M0 78l16 54h-32zM22 100l12 38H10z" fill={pine} />
      ))}
      <Path
        d="M128 46q6-7 11 0 5-7 11 0M296 34q5-6 9 0 4-6 9 0"
        {...LINE}
        stroke={cream}
        strokeWidth={2.5}
      />
    </>
  ),
  games: (
    <>
      {repeatMotif([0, 90, 180, 270, 360], () => (
        <Path
          d="M0 0h45v45H0zM45 45h45v45H45zM0 90h45v45H0zM45 135h45v45H45z"
          fill={cream}
          opacity={0.08}
        />
      ))}
      <G transform="translate(186 84) rotate(-14)">
        <Rect x={-40} y={-40} width={80} height={80} rx={16} fill={cream} />
        <Path
          d="M-19-19h.1M19-19h.1M0 0h.1M-19 19h.1M19 19h.1"
          {...LINE}
          stroke={ink}
          strokeWidth={14}
        />
      </G>
      <Circle cx={248} cy={142} r={19} fill={gold} />
      <Circle cx={330} cy={52} r={19} fill={apricot} />
      <Circle cx={352} cy={128} r={19} fill={sage} />
      <G transform="translate(56 96) rotate(12)">
        <Rect x={-30} y={-44} width={60} height={88} rx={8} fill={cream} />
        <Path d="M0-20 15 0 0 20-15 0z" fill={brick} />
      </G>
    </>
  ),
  books: (
    <>
      {table}
      {repeatMotif([-5, 62, 129, 196, 263, 330], (accent, index) => (
        <G>
          <Rect y={56} width={31} height={88} rx={3} fill={accent} />
          <Rect
            x={34}
            y={34 + (index % 3) * 16}
            width={30}
            height={110 - (index % 3) * 16}
            rx={3}
            fill={cream}
          />
          <Path
            d="M8 72h15M8 128h15M42 84h14M42 92h14"
            {...LINE}
            stroke={ink}
            strokeWidth={3}
            opacity={0.3}
          />
        </G>
      ))}
    </>
  ),
  music: (
    <>
      {repeatMotif([35, 195, 355], (accent) => (
        <G transform="translate(0 90)">
          <Circle r={70} fill={ink} />
          <Circle r={56} {...LINE} stroke={cream} opacity={0.2} />
          <Circle r={42} {...LINE} stroke={cream} opacity={0.2} />
          <Circle r={25} fill={accent} />
          <Circle r={4} fill={cream} />
        </G>
      ))}
      <Path d="M272 22l-10 70-26 26" {...LINE} stroke={cream} strokeWidth={6} />
      <Circle cx={272} cy={22} r={10} fill={cream} />
    </>
  ),
  craft: (
    <>
      <Path
        d="M0 150q50 26 100 0t100 4 100-6 90 6"
        {...LINE}
        stroke={cream}
        strokeWidth={3}
        strokeDasharray={[9, 9]}
      />
      <Path d="M150 122l92-98M240 124l-88-100" {...LINE} stroke={cream} strokeWidth={5} />
      {repeatMotif([60, 195, 330], (accent) => (
        <G transform="translate(0 88)">
          <Circle r={44} fill={accent} />
          <Path
            d="M-38-20q42 4 62 56M-26-34Q22-26 37 22M-43-2q30 6 47 45M-6-43q-4 6-6 12M12-41Q6-34 4-24M28-32q-8 8-10 18"
            {...LINE}
            stroke={ink}
            strokeWidth={2.5}
            opacity={0.25}
          />
        </G>
      ))}
    </>
  ),
  sport: (
    <>
      <Path
        d="M195 0v180M0 36h62v108H0M390 36h-62v108h62M62 68a26 26 0 0 1 0 44M328 68a26 26 0 0 0 0 44"
        {...LINE}
        stroke={cream}
        strokeWidth={3}
        opacity={0.55}
      />
      <Circle cx={195} cy={90} r={66} {...LINE} stroke={cream} strokeWidth={3} opacity={0.55} />
      <Circle cx={195} cy={90} r={40} fill={gold} />
      <Path d="M168 61q25 29 0 58M222 61q-25 29 0 58" {...LINE} stroke={cream} strokeWidth={4} />
    </>
  ),
  talk: (
    <>
      <Path d="M146 30h64a22 22 0 0 1 0 56h-46l-22 18V86a28 28 0 0 1 4-56z" fill={cream} />
      <Path d="M156 58h.1M178 58h.1M200 58h.1" {...LINE} stroke={brick} strokeWidth={10} />
      <Path d="M196 96h52a24 24 0 0 1 4 48v18l-22-18h-34a24 24 0 0 1 0-48z" fill={gold} />
      <Path d="M198 114h46M198 127h28" {...LINE} stroke={ink} strokeWidth={4} opacity={0.4} />
      <Path d="M40 86h36a20 20 0 0 1 0 40H54l-18 14v-14a20 20 0 0 1 4-40z" fill={sage} />
      <Path d="M314 36h36a20 20 0 0 1 4 40v14l-18-14h-22a20 20 0 0 1 0-40z" fill={apricot} />
    </>
  ),
  other: (
    <>
      <Path d="M0 44h390" stroke={cream} strokeWidth={2} opacity={0.6} />
      {repeatMotif([39, 117, 195, 273, 351], (accent, index) => (
        <G>
          <Path d={`M0 44v${index % 2 ? 20 : 40}`} stroke={cream} strokeWidth={2} opacity={0.6} />
          <G transform={`translate(0 ${index % 2 ? 88 : 108})`}>
            <Circle r={42} fill={gold} opacity={0.14} />
            <Ellipse rx={28} ry={25} fill={accent} />
            <Ellipse rx={13} ry={25} {...LINE} stroke={cream} strokeWidth={2} opacity={0.6} />
            <Path d="M-8-26H8M-8 26H8" {...LINE} stroke={cream} strokeWidth={5} />
          </G>
        </G>
      ))}
    </>
  ),
};

export const coverBackgrounds = [brick, navy, plum, pine] as const;
