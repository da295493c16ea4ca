import { Keyboard } from "react-native";

import { closeDialog } from "@/stores/dialog.store";

import { navigationRef } from "./stack";

/** Opens a real or a simulated call, after closing whatever would cover it. */
export function openCallScreen(name: "Call" | "SimulatedCall"): void {
  if (!navigationRef.isReady()) return;
  Keyboard.dismiss();
  closeDialog();
  navigationRef.navigate(name);
}
