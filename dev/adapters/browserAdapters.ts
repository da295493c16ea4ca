import type { Adapters } from "@/adapters/adapters";
import type { LocationAdapter } from "@/adapters/location";
import type { KeyValueStorage } from "@/adapters/storage";
import type { SystemAdapter } from "@/adapters/system";

import { recordSystemAction, usePreviewState } from "../previewState";
import { browserCallAudio } from "./browserCallAudio";
import { browserFiles } from "./browserFiles";
import { createBrowserNotifications } from "./browserNotifications";
import { BrowserDateTimeInput, BrowserMap, BrowserPager } from "./browserViews";

const browserStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const browserLocation: LocationAdapter = {
  getPermission: async () => usePreviewState.getState().locationPermission,
  async requestPermission() {
    if (usePreviewState.getState().locationPermission === "undetermined")
      usePreviewState.setState({ locationPermission: "precise" });
    return usePreviewState.getState().locationPermission;
  },
  getPosition: async () => usePreviewState.getState().position,
};

const browserSystem: SystemAdapter = {
  openDialer: (phoneNumber) => recordSystemAction(`Dialer: ${phoneNumber}`),
  openSmsComposer: (phoneNumber, body) => recordSystemAction(`SMS to ${phoneNumber}: ${body}`),
  openDirections: (address) => recordSystemAction(`Directions: ${address}`),
  openAppSettings: () => recordSystemAction("App settings"),
  openDoNotDisturbSettings: () => recordSystemAction("Do Not Disturb settings"),
  shareText: (text) => recordSystemAction(`Share: ${text}`),
  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },
};

export function createBrowserAdapters(): Adapters {
  return {
    apiUrl: usePreviewState.getState().apiUrl,
    secureStorage: browserStorage,
    cacheStorage: browserStorage,
    location: browserLocation,
    notifications: createBrowserNotifications(),
    system: browserSystem,
    files: browserFiles,
    callAudio: browserCallAudio,
    crashReporter: { recordError: console.error },
    Pager: BrowserPager,
    DateTimeInput: BrowserDateTimeInput,
    Map: BrowserMap,
  };
}
