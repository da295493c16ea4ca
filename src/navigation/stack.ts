import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackParams, TabParams } from "./params";

export const Stack = createNativeStackNavigator<StackParams>();

/** For navigating from outside a screen: a notification press, or an incoming call. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes the screens above the tabs. Without `pop`, a second tab navigator would be pushed. */
export function openTab(params: NavigatorScreenParams<TabParams>): void {
  navigationRef.navigate("Tabs", params, { pop: true });
}
