import { useLayoutEffect } from "react";
import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import { useThemeStore } from "@/stores/theme.store";

/** Applies the member's choice to the app's styles, and to system parts such as the keyboard. */
export function useThemeSync(): void {
  const choice = useThemeStore((state) => state.choice);

  useLayoutEffect(() => {
    Appearance.setColorScheme?.(choice === "system" ? "unspecified" : choice);
    UnistylesRuntime.setAdaptiveThemes(choice === "system");
    if (choice !== "system") UnistylesRuntime.setTheme(choice);
  }, [choice]);
}
