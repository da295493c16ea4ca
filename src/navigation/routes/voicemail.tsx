import { AppointmentEditorScreen } from "@/screens/appointments/AppointmentEditorScreen";
import { CallScheduleScreen } from "@/screens/voicemail/CallScheduleScreen";
import { LeaveMessageScreen } from "@/screens/voicemail/LeaveMessageScreen";

import { Stack } from "../stack";

export const voicemailRoutes = (
  <Stack.Group>
    <Stack.Screen name="LeaveMessage" component={LeaveMessageScreen} />
    <Stack.Screen name="CallSchedule" component={CallScheduleScreen} />
    <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
  </Stack.Group>
);
