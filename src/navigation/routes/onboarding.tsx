import { CodeScreen } from "@/screens/auth/CodeScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";
import { AgeGateScreen } from "@/screens/profile/AgeGateScreen";
import { ProfileSetupScreen } from "@/screens/profile/ProfileSetupScreen";

import { Stack } from "../stack";

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Group>
);

export const signUpRoutes = (
  <Stack.Group>
    <Stack.Screen name="AgeGate" component={AgeGateScreen} />
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
  </Stack.Group>
);
