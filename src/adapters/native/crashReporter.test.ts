import { recordError } from "@react-native-firebase/crashlytics";

import { getFirstCall } from "@/testing/mockCalls";

import { createCrashReporter } from "./crashReporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const failure = new TypeError("cannot parse wren@example.com");

test("a report keeps the error's class and frames but not its message", () => {
  createCrashReporter(true).recordError(failure);

  const [, report] = getFirstCall(jest.mocked(recordError));
  expect(report.message).toBe("TypeError");
  expect(report.stack).toContain("crashReporter.test");
  expect(report.stack).not.toContain("wren@example.com");
});

test("an uncaught error reaches Crashlytics' handler without its message", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter(true);

  ErrorUtils.getGlobalHandler()(failure, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("TypeError"), true);
});

test("a build without Firebase does not call it", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});

  createCrashReporter(false).recordError(failure);

  expect(recordError).not.toHaveBeenCalled();
});
