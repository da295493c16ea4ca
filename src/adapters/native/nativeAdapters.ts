import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";

import type { Adapters } from "../adapters";
import { callAudio } from "./callAudio";
import { createCrashReporter } from "./crashReporter";
import { files } from "./files";
import { location } from "./location";
import { NativeDateTimeInput } from "./NativeDateTimeInput";
import { NativeMap } from "./NativeMap";
import { NativePager } from "./NativePager";
import { notifications } from "./notifications";
import { secureStorage } from "./secureStorage";
import { system } from "./system";

/** The `extra` block of app.config.ts. */
const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  hasFirebase: z.boolean(),
  hasAndroidMapsKey: z.boolean(),
});

export function createNativeAdapters(): Adapters {
  const { apiUrl, hasFirebase, hasAndroidMapsKey } = buildSettingsSchema.parse(
    Constants.expoConfig?.extra,
  );
  return {
    apiUrl,
    secureStorage,
    cacheStorage: AsyncStorage,
    location,
    notifications,
    system,
    files,
    callAudio,
    crashReporter: createCrashReporter(hasFirebase),
    Pager: NativePager,
    DateTimeInput: NativeDateTimeInput,
    // Android's map view crashes without an API key.
    Map: Platform.OS === "ios" || hasAndroidMapsKey ? NativeMap : null,
  };
}
