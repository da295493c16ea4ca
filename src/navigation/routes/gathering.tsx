import { AgendaMapScreen } from "@/screens/agenda/AgendaMapScreen";
import { AnnouncementsScreen } from "@/screens/gatherings/AnnouncementsScreen";
import { GatheringEditorScreen } from "@/screens/gatherings/GatheringEditorScreen";
import { GatheringScreen } from "@/screens/gatherings/GatheringScreen";
import { GuestListScreen } from "@/screens/gatherings/GuestListScreen";
import { InvitationsScreen } from "@/screens/gatherings/InvitationsScreen";
import { InviteCodeScreen } from "@/screens/gatherings/InviteCodeScreen";

import { Stack } from "../stack";

export const gatheringRoutes = (
  <Stack.Group>
    <Stack.Screen name="Gathering" component={GatheringScreen} />
    <Stack.Screen name="GatheringEditor" component={GatheringEditorScreen} />
    <Stack.Screen name="GuestList" component={GuestListScreen} />
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="AgendaMap" component={AgendaMapScreen} />
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
  </Stack.Group>
);
