import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { getAdapters } from "@/adapters/adapters";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { ToastHost } from "@/components/ui/ToastHost";
import { RootNavigator } from "@/navigation/RootNavigator";
import { persistOptions, queryClient } from "@/services/queryClient";
import { restoreSession } from "@/services/session";
import { fontAssets } from "@/theme/fontAssets";

const FILL = { flex: 1 };

/** Keeps the splash screen up until the fonts, the session and the cache are read from the device. */
function RestoredApp() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isCacheRestored = !useIsRestoring();
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored && isCacheRestored;

  useEffect(() => {
    restoreSession()
      .catch(getAdapters().crashReporter.recordError)
      .finally(() => setIsSessionRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <RootNavigator /> : null;
}

export function App() {
  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ErrorBoundary>
            <RestoredApp />
          </ErrorBoundary>
        </PersistQueryClientProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
