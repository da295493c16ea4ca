import "@/theme/unistyles";

import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { removeAllTemporaryFiles } from "@/adapters/native/files";
import { createNativeAdapters } from "@/adapters/native/nativeAdapters";
import { registerNotificationHandlers } from "@/adapters/native/notifications";
import { App } from "@/App";
import { startServices } from "@/services/startup";

const adapters = createNativeAdapters();

startServices(adapters);
registerNotificationHandlers();
removeAllTemporaryFiles().catch(adapters.crashReporter.recordError);

registerRootComponent(() => (
  <SafeAreaProvider>
    <App />
  </SafeAreaProvider>
));
