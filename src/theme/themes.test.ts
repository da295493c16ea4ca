import { tones } from "@/components/ui/tones";

import { type ColorName, darkTheme, lightTheme } from "./themes";

const MIN_CONTRAST = 4.5;
const PAGE_BACKGROUNDS = ["background", "surface", "surfaceMuted"] as const;
const TEXT_COLORS = ["text", "textMuted", "primary", "danger", "onAccentContainer"] as const;

const pairs: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    PAGE_BACKGROUNDS.map((background) => ({ foreground, background })),
  ),
  { foreground: "text", background: "surfaceRaised" },
  // Contrast is defined for opaque colours only.
  ...Object.values(tones).filter(({ background }) => lightTheme.colors[background].startsWith("#")),
];

function getLinearChannel(hex: string, startIndex: number) {
  const channel = parseInt(hex.slice(startIndex, startIndex + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** WCAG 2's relative luminance of "#RRGGBB". */
function getLuminance(hex: string) {
  return (
    0.2126 * getLinearChannel(hex, 1) +
    0.7152 * getLinearChannel(hex, 3) +
    0.0722 * getLinearChannel(hex, 5)
  );
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("every %s text colour has a contrast of at least 4.5", (_name, { colors }) => {
  expect(
    pairs.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    ),
  ).toEqual([]);
});
