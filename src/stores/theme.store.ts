import { createPersistedStore } from "./persistence";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

export const useThemeStore = createPersistedStore<{ choice: (typeof THEME_CHOICES)[number] }>(
  "theme",
  { choice: "system" },
);
