import { Platform } from "react-native";

import { createNativeAdapters } from "./nativeAdapters";
import { NativeMap } from "./NativeMap";

const BUILD_SETTINGS = {
  apiUrl: "https://api.example.com",
  hasFirebase: false,
  hasAndroidMapsKey: true,
};

let mockExtra: object | undefined;

jest.mock("expo-constants", () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("./callAudio", () => ({}));
jest.mock("./notifications", () => ({}));
jest.mock("./system", () => ({}));
jest.mock("./NativeDateTimeInput", () => ({}));
jest.mock("./NativeMap", () => ({ NativeMap: () => null }));

test("the server's address comes from the build settings", () => {
  mockExtra = BUILD_SETTINGS;

  expect(createNativeAdapters().apiUrl).toBe(BUILD_SETTINGS.apiUrl);
});

test("a build with a Maps key has a map", () => {
  mockExtra = BUILD_SETTINGS;

  expect(createNativeAdapters().Map).toBe(NativeMap);
});

test("without a Maps key only iOS has a map", () => {
  mockExtra = { ...BUILD_SETTINGS, hasAndroidMapsKey: false };

  expect(createNativeAdapters().Map).toBe(Platform.OS === "ios" ? NativeMap : null);
});

test("missing build settings fail at launch", () => {
  mockExtra = undefined;

  expect(createNativeAdapters).toThrow("expected object");
});
