import { PhoneAwayOfferScreen } from "@/screens/phoneAway/PhoneAwayOfferScreen";
import { PhoneAwayScreen } from "@/screens/phoneAway/PhoneAwayScreen";
import { SafetyKitScreen } from "@/screens/safety/SafetyKitScreen";
import { SafetyPlanEditorScreen } from "@/screens/safety/SafetyPlanEditorScreen";
import { SimulatedCallScreen } from "@/screens/safety/SimulatedCallScreen";

import { Stack } from "../stack";

const FULL_SCREEN = { animation: "fade", gestureEnabled: false } as const;

export const safetyRoutes = (
  <Stack.Group>
    <Stack.Screen name="SafetyKit" component={SafetyKitScreen} />
    <Stack.Screen name="SafetyPlanEditor" component={SafetyPlanEditorScreen} />
    <Stack.Screen name="SimulatedCall" component={SimulatedCallScreen} options={FULL_SCREEN} />
    <Stack.Screen name="PhoneAwayOffer" component={PhoneAwayOfferScreen} />
    <Stack.Screen name="PhoneAway" component={PhoneAwayScreen} options={FULL_SCREEN} />
  </Stack.Group>
);
