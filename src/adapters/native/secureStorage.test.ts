import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: jest.fn(async () => "token"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("a value is stored for this device only", async () => {
  await secureStorage.setItem("session-token", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token", {
    keychainAccessible: "this-device-only",
  });
});

test("a value that this installation stored is read back", async () => {
  await secureStorage.setItem("session-token", "token");

  expect(await secureStorage.getItem("session-token")).toBe("token");
});

test("a value that outlived an uninstall is deleted instead of read", async () => {
  await secureStorage.setItem("session-token", "token");
  await AsyncStorage.clear();

  expect(await secureStorage.getItem("session-token")).toBeNull();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("session-token", expect.anything());
});
