import { createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackParams } from "./params";

export const Stack = createNativeStackNavigator<StackParams>();

/** For navigating from outside a screen: a notification press, or an incoming call. */
export const navigationRef = createNavigationContainerRef<StackParams>();
