import type { ColorName } from "@/theme/themes";

/** Pairs of colours with enough contrast, for buttons and tags. */
export const tones = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primaryContainer", foreground: "primary" },
  neutral: { background: "surfaceMuted", foreground: "textMuted" },
  surface: { background: "surface", foreground: "text" },
  accent: { background: "accent", foreground: "onAccent" },
  warning: { background: "accentContainer", foreground: "onAccentContainer" },
  danger: { background: "dangerContainer", foreground: "danger" },
  plain: { background: "transparent", foreground: "primary" },
  plainMuted: { background: "transparent", foreground: "textMuted" },
  night: { background: "nightSurface", foreground: "onNight" },
  nightTranslucent: { background: "nightTranslucent", foreground: "onNight" },
  nightDanger: { background: "nightDangerContainer", foreground: "nightDanger" },
  nightPlain: { background: "transparent", foreground: "onNightMuted" },
  nightSelected: { background: "onNight", foreground: "night" },
  answer: { background: "answer", foreground: "onNight" },
  hangUp: { background: "hangUp", foreground: "onNight" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
