import { CallScheduleScreen } from "@/screens/voicemail/CallScheduleScreen";
import { LeaveMessageScreen } from "@/screens/voicemail/LeaveMessageScreen";
import { SlotEditorScreen } from "@/screens/voicemail/SlotEditorScreen";

import { Stack } from "../stack";

export const voicemailRoutes = (
  <Stack.Group>
    <Stack.Screen name="LeaveMessage" component={LeaveMessageScreen} />
    <Stack.Screen name="CallSchedule" component={CallScheduleScreen} />
    <Stack.Screen name="SlotEditor" component={SlotEditorScreen} />
  </Stack.Group>
);
