import { GatheringEditorScreen } from "@/screens/gatherings/GatheringEditorScreen";
import { GatheringScreen } from "@/screens/gatherings/GatheringScreen";
import { GuestListScreen } from "@/screens/gatherings/GuestListScreen";

import { Stack } from "../stack";

export const gatheringRoutes = (
  <Stack.Group>
    <Stack.Screen name="Gathering" component={GatheringScreen} />
    <Stack.Screen name="GatheringEditor" component={GatheringEditorScreen} />
    <Stack.Screen name="GuestList" component={GuestListScreen} />
  </Stack.Group>
);
