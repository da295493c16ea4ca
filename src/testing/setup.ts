// TZDate must extend the real Date: the fake one cannot be subclassed.
import "@date-fns/tz";
import "@/theme/unistyles";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { installAdapters } from "@/adapters/adapters";
import { initializeTranslations } from "@/i18n/i18n";
import { queryClient } from "@/services/queryClient";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useDialogStore } from "@/stores/dialog.store";
import { resetPersistedStores } from "@/stores/persistence";
import { useSessionStore } from "@/stores/session.store";
import { useToastStore } from "@/stores/toast.store";

import { createFakeAdapters } from "./fakeAdapters";
import { fakeServer } from "./fakeServer";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "DE" }],
  getCalendars: () => [{ timeZone: "Europe/Berlin" }],
}));
jest.mock("expo-audio", () => jest.requireActual("./fakeExpoAudio").fakeExpoAudio);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// React captures a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 15;
jest.useFakeTimers();
setUpTests();
initializeTranslations();
// In fake time, so the load on the machine does not matter.
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  queries: { ...queryClient.getDefaultOptions().queries, retryDelay: 0 },
});

beforeEach(() => {
  // Rewinds the clock, and drops the timers that the previous test left.
  jest.useFakeTimers();
  installAdapters(createFakeAdapters());
  fakeServer.reset();
  queryClient.clear();
  resetPersistedStores();
  useSessionStore.setState({ token: "test-token", endReason: null });
  useConnectivityStore.setState({
    hasNetwork: true,
    isServerUnreachable: false,
    isSocketConnected: true,
  });
  useDialogStore.setState({ dialog: null });
  useToastStore.setState({ toast: null });
});
