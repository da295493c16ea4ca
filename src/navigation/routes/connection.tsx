import { AppointmentEditorScreen } from "@/screens/appointments/AppointmentEditorScreen";
import { ConnectionScreen } from "@/screens/connections/ConnectionScreen";

import { Stack } from "../stack";

export const connectionRoutes = (
  <Stack.Group>
    <Stack.Screen name="Connection" component={ConnectionScreen} />
    <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
  </Stack.Group>
);
