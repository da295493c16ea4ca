import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useUnistyles } from "react-native-unistyles";

import { SafetyHost } from "@/components/safety/SafetyHost";
import { DialogHost } from "@/components/ui/DialogHost";
import { useThemeSync } from "@/hooks/account/useThemeSync";
import { useInviteLinkListener } from "@/hooks/gatherings/useInviteLinkListener";
import { useAccount } from "@/hooks/profile/useAccount";
import { useRealtimeConnection } from "@/hooks/useRealtimeConnection";
import { RestrictedAccountScreen } from "@/screens/account/RestrictedAccountScreen";
import { AccountLoadingScreen } from "@/screens/auth/AccountLoadingScreen";
import { UnderageScreen } from "@/screens/auth/UnderageScreen";
import { AreaScreen } from "@/screens/feed/AreaScreen";
import { useSessionStore } from "@/stores/session.store";

import { MemberServices } from "./MemberServices";
import { accountRoutes } from "./routes/account";
import { albumRoutes } from "./routes/album";
import { callRoutes } from "./routes/call";
import { connectionRoutes } from "./routes/connection";
import { gatheringRoutes } from "./routes/gathering";
import { listingRoutes } from "./routes/listing";
import { moderationRoutes } from "./routes/moderation";
import { signInRoutes, signUpRoutes } from "./routes/onboarding";
import { safetyRoutes } from "./routes/safety";
import { voicemailRoutes } from "./routes/voicemail";
import { navigationRef, Stack } from "./stack";
import { TabNavigator } from "./TabNavigator";

const memberRoutes = (
  <Stack.Group navigationKey="member">
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Area" component={AreaScreen} />
    {albumRoutes}
    {callRoutes}
    {connectionRoutes}
    {gatheringRoutes}
    {listingRoutes}
    {moderationRoutes}
    {voicemailRoutes}
    {safetyRoutes}
    {accountRoutes}
  </Stack.Group>
);

const restrictedRoutes = (
  <Stack.Group navigationKey="restricted">
    <Stack.Screen name="RestrictedAccount" component={RestrictedAccountScreen} />
    {safetyRoutes}
  </Stack.Group>
);

export function RootNavigator() {
  const { theme } = useUnistyles();
  const { token, endReason } = useSessionStore();
  const account = useAccount().data;
  const profile = token ? account?.profile : null;
  useInviteLinkListener();
  useRealtimeConnection(Boolean(profile));
  useThemeSync();

  function selectRoutes() {
    if (endReason === "underage")
      return <Stack.Screen name="Underage" component={UnderageScreen} />;
    if (!token) return signInRoutes;
    if (!account) return <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />;
    if (!profile) return signUpRoutes;
    return profile.status === "active" ? memberRoutes : restrictedRoutes;
  }

  const colors = { ...DefaultTheme.colors, background: theme.colors.background };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{selectRoutes()}</Stack.Navigator>
      {profile?.status === "active" && <MemberServices />}
      {profile && <SafetyHost />}
      <DialogHost />
    </NavigationContainer>
  );
}
