import { startActivityAsync } from "expo-intent-launcher";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { system } from "./system";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { ZEN_MODE_SETTINGS: "android.settings.ZEN_MODE_SETTINGS" },
  startActivityAsync: jest.fn(),
}));

test("openDialer opens a tel: URL", async () => {
  await system.openDialer("112");

  expect(openURL).toHaveBeenCalledWith("tel:112");
});

test("openSmsComposer encodes the body after the platform's separator", async () => {
  await system.openSmsComposer("+4915123456789", "Tea & cake?");

  const separator = Platform.OS === "ios" ? "&" : "?";
  expect(openURL).toHaveBeenCalledWith(`sms:+4915123456789${separator}body=Tea%20%26%20cake%3F`);
});

test("openDoNotDisturbSettings starts Android's settings activity", async () => {
  await system.openDoNotDisturbSettings();

  expect(startActivityAsync).toHaveBeenCalledWith("android.settings.ZEN_MODE_SETTINGS");
});
