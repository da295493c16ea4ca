import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useWarningNavigation } from "@/hooks/account/useWarningNavigation";
import { AgendaScreen } from "@/screens/agenda/AgendaScreen";
import { ConnectionsScreen } from "@/screens/connections/ConnectionsScreen";
import { FeedScreen } from "@/screens/feed/FeedScreen";
import { ProfileScreen } from "@/screens/profile/ProfileScreen";
import { SignalScreen } from "@/screens/signal/SignalScreen";

import type { TabParams } from "./params";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  useWarningNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Signal" component={SignalScreen} />
      <Tab.Screen name="Connections" component={ConnectionsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
