import { tones } from "@/components/ui/tones";

import { type ColorName, darkTheme, lightTheme } from "./themes";

const PAGE_BACKGROUNDS = ["background", "surface", "surfaceMuted"] as const;
const TEXT_COLORS = ["text", "textMuted", "primary", "danger", "onAccentContainer"] as const;

const pairs: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => PAGE_BACKGROUNDS.map((page) => [text, page])),
  ...Object.values(tones)
    .filter(({ background }) => background !== "transparent")
    .map(({ foreground, background }) => [foreground, background]),
];

/** WCAG 2's relative luminance. */
function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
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
    pairs.filter(([text, background]) => getContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
