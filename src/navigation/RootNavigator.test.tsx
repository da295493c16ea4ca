import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";

import type { Account } from "@/services/generated/api";
import { queryClient } from "@/services/queryClient";
import { getSocket } from "@/services/socket";
import { useSessionStore } from "@/stores/session.store";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton } from "@/testing/renderScreen";

import { RootNavigator } from "./RootNavigator";

jest.mock("expo-linking", () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: jest.fn() }),
}));

function renderApp(account: Account) {
  jest.spyOn(getSocket(), "connect").mockReturnThis();
  fakeServer.reply("GET /me", account);
  render(
    <QueryClientProvider client={queryClient}>
      <RootNavigator />
    </QueryClientProvider>,
  );
}

test("a visitor without a session is asked to sign in", async () => {
  useSessionStore.setState({ token: null });

  renderApp(createAccount());

  expect(await screen.findByLabelText("E-mail or phone")).toBeOnTheScreen();
});

test("an active member gets the tabs", async () => {
  renderApp(createAccount());

  expect(await screen.findByRole("tab", { name: "plans" })).toBeOnTheScreen();
});

test("a suspended member gets the notice instead of the tabs", async () => {
  renderApp(createAccount({ status: "suspended" }));

  expect(await screen.findByText("Your account is suspended")).toBeOnTheScreen();
  expect(screen.queryByRole("tab")).toBeNull();
});

test("a refused birth date ends at the age message", async () => {
  fakeServer.refuse("POST /me/age-check", { code: "underage" });
  renderApp({ ...createAccount(), profile: null });
  await fillField("Date of birth", "2010-01-14");
  await pressButton("Continue");

  await pressButton("Yes, that’s right");

  expect(await screen.findByText("Porchlight is for adults")).toBeOnTheScreen();
});
