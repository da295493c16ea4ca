import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

import { type Adapters, installAdapters } from "@/adapters/adapters";
import { initializeTranslations } from "@/i18n/i18n";
import { useConnectivityStore } from "@/stores/connectivity.store";

/** An entry point calls this once, before it renders the app. */
export function startServices(adapters: Adapters): void {
  installAdapters(adapters);
  initializeTranslations();
  void SplashScreen.preventAutoHideAsync();

  // By default NetInfo polls a third party's server. Our own replies tell us enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  onlineManager.subscribe((hasNetwork) => useConnectivityStore.setState({ hasNetwork }));
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}
