import { BlockedMembersScreen } from "@/screens/moderation/BlockedMembersScreen";
import { ReportScreen } from "@/screens/moderation/ReportScreen";

import { Stack } from "../stack";

export const moderationRoutes = (
  <Stack.Group>
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </Stack.Group>
);
