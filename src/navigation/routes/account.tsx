import { SettingsScreen } from "@/screens/account/SettingsScreen";

import { Stack } from "../stack";

export const accountRoutes = <Stack.Screen name="Settings" component={SettingsScreen} />;
