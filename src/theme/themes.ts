/** The same in both themes: the accent, and the full-screen views that are always dark. */
const fixedColors = {
  accent: "#F2B544",
  onAccent: "#23201B",
  night: "#12110D",
  nightSurface: "#2E2B24",
  nightTranslucent: "rgba(245, 239, 226, 0.12)",
  onNight: "#F5EFE2",
  onNightMuted: "#C9C0AC",
  nightDangerContainer: "#3C211A",
  nightDanger: "#F0A08C",
  answer: "#2B7A4B",
  hangUp: "#B93F28",
  transparent: "transparent",
};

export const lightTheme = {
  colors: {
    ...fixedColors,
    background: "#F9F4EA",
    surface: "#FFFFFF",
    surfaceMuted: "#F1EADC",
    surfaceRaised: "#FFFFFF",
    outline: "#E7DECB",
    outlineStrong: "#CFC3A9",
    text: "#23201B",
    textMuted: "#655D50",
    primary: "#2F5A47",
    onPrimary: "#F9F4EA",
    primaryContainer: "#E3EDE4",
    accentContainer: "#FCEFCF",
    onAccentContainer: "#7A5200",
    danger: "#A8402D",
    dangerContainer: "#F9E4DD",
    scrim: "rgba(18, 17, 13, 0.55)",
  },
  shadows: {
    card: "0 1px 4px rgba(84, 62, 20, 0.08)",
    floating: "0 6px 16px rgba(35, 32, 27, 0.24)",
  },
};

export const darkTheme: typeof lightTheme = {
  colors: {
    ...fixedColors,
    background: "#171612",
    surface: "#23211C",
    surfaceMuted: "#2E2B24",
    surfaceRaised: "#4A453A",
    outline: "#35312A",
    outlineStrong: "#524C40",
    text: "#F5EFE2",
    textMuted: "#B7AD99",
    primary: "#9CC5A8",
    onPrimary: "#171612",
    primaryContainer: "#22332A",
    accentContainer: "#3A2E12",
    onAccentContainer: "#F2C56B",
    danger: "#F0A08C",
    dangerContainer: "#3C211A",
    scrim: "rgba(0, 0, 0, 0.75)",
  },
  shadows: { card: "0 1px 4px rgba(0, 0, 0, 0.2)", floating: "0 6px 16px rgba(0, 0, 0, 0.5)" },
};

export type ColorName = keyof typeof lightTheme.colors;
