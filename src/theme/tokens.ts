export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, md: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

export const springs = {
  press: { damping: 18, stiffness: 420, mass: 0.6 },
  sheet: { damping: 28, stiffness: 280, mass: 0.9 },
} as const;

const fonts = {
  serif: "Fraunces_400Regular",
  serifItalic: "Fraunces_400Regular_Italic",
  serifBold: "Fraunces_600SemiBold",
  mono: "DMMono_500Medium",
} as const;

export const typography = {
  hero: { fontFamily: fonts.serifBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.5 },
  display: { fontFamily: fonts.serifBold, fontSize: 29, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.serifBold, fontSize: 17, lineHeight: 22 },
  /** Members' own words. */
  prose: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 23 },
  quote: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoLabel: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  monoLarge: { fontFamily: fonts.mono, fontSize: 30, lineHeight: 36 },
} as const;

/** Illustrations keep these colours in both themes. */
export const artColors = {
  brick: "#B9583B",
  apricot: "#E58F5B",
  navy: "#35507A",
  plum: "#6B4463",
  moss: "#5C8B6E",
  sage: "#9CC5A8",
  pine: "#2F5A47",
  forest: "#213D31",
  ink: "#16241D",
  cream: "#FBF1DC",
  gold: "#F2B544",
  paleGold: "#FBD98E",
} as const;

export const avatarTints = [
  "#C5DCC8",
  "#CBD5EA",
  "#E7C6D8",
  "#F3CF9F",
  "#F1C0AE",
  "#D9DDB0",
] as const;
