import { CallScreen } from "@/screens/calls/CallScreen";

import { Stack } from "../stack";

export const callRoutes = (
  <Stack.Screen name="Call" component={CallScreen} options={{ animation: "slide_from_bottom" }} />
);
