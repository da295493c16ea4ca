/** Must be imported before any module that creates a style sheet. */
import { StyleSheet } from "react-native-unistyles";

import { darkTheme, lightTheme } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: typeof lightTheme;
    dark: typeof darkTheme;
  }
}

StyleSheet.configure({
  themes: { light: lightTheme, dark: darkTheme },
  settings: { adaptiveThemes: true },
});
