import { screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { useSessionStore } from "@/stores/session.store";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, renderScreen } from "@/testing/renderScreen";

import { AccountLoadingScreen } from "./AccountLoadingScreen";
import { CodeScreen } from "./CodeScreen";
import { UnderageScreen } from "./UnderageScreen";
import { WelcomeScreen } from "./WelcomeScreen";

const renderCodeScreen = () => renderScreen(CodeScreen, { identifier: "wren@example.com" });

test("a phone number is sent with the device's country", async () => {
  fakeServer.reply("POST /auth/code", { identifier: "+4915123456789" });
  renderScreen(WelcomeScreen);
  await fillField("E-mail or phone", " 0151 23456789 ");

  await pressButton("Send me a code");

  await waitFor(() =>
    expect(fakeServer.listRequests("POST /auth/code")[0]?.body).toEqual({
      identifier: "0151 23456789",
      region: "DE",
    }),
  );
});

test("an unanswered request offers a retry and keeps the address", async () => {
  renderScreen(WelcomeScreen);
  await fillField("E-mail or phone", "wren@example.com");

  await pressButton("Send me a code");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
  expect(screen.getByDisplayValue("wren@example.com")).toBeOnTheScreen();
});

test("a pasted code signs in and stores the token securely", async () => {
  fakeServer.reply("POST /auth/verify", { token: "new-token" });
  renderCodeScreen();

  await fillField("Code", "123 456");

  await waitFor(async () =>
    expect(await getAdapters().secureStorage.getItem("session-token")).toBe("new-token"),
  );
});

test.each([
  [{ code: "wrong_code", field: "code" }, "That code isn’t right. Have another look."],
  [{ code: "code_expired", field: "code" }, "That code has expired. Ask for a new one."],
  [
    { code: "sign_in_locked", retryAfterSeconds: 900 },
    "Too many wrong codes. Try again in 15 minutes.",
  ],
] as const)("the refusal %j is explained", async (error, sentence) => {
  fakeServer.refuse("POST /auth/verify", error);
  renderCodeScreen();

  await fillField("Code", "123456");

  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

test("a new code can be requested", async () => {
  fakeServer.reply("POST /auth/code", { identifier: "wren@example.com" });
  renderCodeScreen();

  await pressButton("Send a new code");

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
});

test("the age message leads back to the start", async () => {
  useSessionStore.setState({ token: null, endReason: "underage" });
  renderScreen(UnderageScreen);

  await pressButton("Back to the start");

  expect(useSessionStore.getState().endReason).toBeNull();
});

test("an account that cannot be loaded says that the phone is offline", async () => {
  renderScreen(AccountLoadingScreen);

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});
