import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  setItemAsync: jest.fn(),
}));

test("a value is stored for this device only", async () => {
  await secureStorage.setItem("session-token", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token", {
    keychainAccessible: "this-device-only",
  });
});
