import { screen, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { useWarningNavigation } from "@/hooks/account/useWarningNavigation";
import { useHasOpenSafetyPlan } from "@/hooks/safety/useHasOpenSafetyPlan";
import { useSessionStore } from "@/stores/session.store";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { RestrictedAccountScreen } from "./RestrictedAccountScreen";
import { SettingsScreen } from "./SettingsScreen";
import { WarningScreen } from "./WarningScreen";

jest.mock("@/hooks/safety/useHasOpenSafetyPlan");

function renderSettings({ hasOpenPlan = false } = {}) {
  jest.mocked(useHasOpenSafetyPlan).mockReturnValue(hasOpenPlan);
  fakeServer.reply("GET /me", createAccount());
  renderScreen(SettingsScreen);
}

test("signing out works offline", async () => {
  renderSettings();

  await pressButton("Sign out");
  await pressButton("Sign out");

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});

test("an open safety plan must be closed before signing out", async () => {
  renderSettings({ hasOpenPlan: true });

  await pressButton("Sign out");

  expect(await screen.findByText("Close your safety plan first")).toBeOnTheScreen();
});

test("a confirmed deletion ends the session with its reason", async () => {
  fakeServer.reply("POST /me/deletion");
  renderSettings();

  await pressButton("Delete my account");
  await pressButton("Delete my account");

  await waitFor(() => expect(useSessionStore.getState().endReason).toBe("deleted"));
});

test("the export goes to the share sheet", async () => {
  renderSettings();

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect(getAdapters().files.share).toHaveBeenCalledWith(
      "porchlight-export.zip",
      "application/zip",
    ),
  );
});

test("a suspended member sees why, and whom to write to", async () => {
  fakeServer.reply("GET /me", createAccount({ status: "suspended", suspensionReason: "Spam." }));

  renderScreen(RestrictedAccountScreen);

  expect(await screen.findByText("Spam.")).toBeOnTheScreen();
  expect(screen.getByText("support@example.com")).toBeOnTheScreen();
});

test("a pending deletion can be cancelled", async () => {
  fakeServer.reply(
    "GET /me",
    createAccount({ status: "deletionPending", purgeAt: "2099-01-28T12:00:00Z" }),
  );
  renderScreen(RestrictedAccountScreen);

  await pressButton("Keep my account");

  expect(fakeServer.listRequests("DELETE /me/deletion")).toHaveLength(1);
});

test("a moderator's warning opens its screen", async () => {
  fakeServer.reply("GET /me", createAccount({ warningReason: "Be kind." }));

  const { onNavigate } = renderScreen(function Tabs() {
    useWarningNavigation();
    return null;
  });

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: "Warning", params: { reason: "Be kind." } }),
    ),
  );
});

test("a warning that cannot be acknowledged offline still closes", async () => {
  const { onNavigate } = renderScreen(WarningScreen, { reason: "Be kind." });

  await pressButton("I understand");

  await waitFor(() => expect(onNavigate).toHaveBeenCalledTimes(1));
});
