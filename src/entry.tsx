import "@/theme/unistyles";

import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createNativeAdapters } from "@/adapters/native/nativeAdapters";
import { registerNotificationHandlers } from "@/adapters/native/notifications";
import { App } from "@/App";
import { startServices } from "@/services/startup";

startServices(createNativeAdapters());
registerNotificationHandlers();

registerRootComponent(() => (
  <SafeAreaProvider>
    <App />
  </SafeAreaProvider>
));
