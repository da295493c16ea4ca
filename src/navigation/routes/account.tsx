import { SettingsScreen } from "@/screens/account/SettingsScreen";
import { WarningScreen } from "@/screens/account/WarningScreen";
import { InboxScreen } from "@/screens/notifications/InboxScreen";
import { ProfileEditScreen } from "@/screens/profile/ProfileEditScreen";

import { Stack } from "../stack";

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Warning" component={WarningScreen} />
  </Stack.Group>
);
