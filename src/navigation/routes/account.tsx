import { SettingsScreen } from "@/screens/account/SettingsScreen";
import { WarningScreen } from "@/screens/account/WarningScreen";

import { Stack } from "../stack";

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Warning" component={WarningScreen} />
  </Stack.Group>
);
