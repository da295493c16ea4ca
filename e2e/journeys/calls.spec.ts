import { getButton, getText, openGathering, openTab, pressButton } from "../support/actions";
import { dialConnection, getCallTimer, startCall } from "../support/calls";
import { readDevice } from "../support/device";
import { expect, test } from "../support/fixtures";

const WRENS_HEADLINE = "Missed my stop again";

test("only a connection can be called", { tag: "@call-consent" }, async ({ openApp }) => {
  const page = await openApp("otto_b");
  await openTab(page, "personals");
  await expect(getText(page, "Reads the last page first")).toBeVisible();
  await expect(getButton(page, /^Call /)).toHaveCount(0);

  await openTab(page, "people");

  await expect(getButton(page, "Call wren")).toBeVisible();
  await expect(getButton(page, "Call juniper")).toHaveCount(0);
});

test(
  "a call outside the callee's slots goes to the answering machine",
  { tag: "@scheduled-mode" },
  async ({ openApp, api }) => {
    const juniperApi = await api.signIn("juniper");
    await juniperApi.call("PUT", "/me/availability/mode", { callMode: "scheduled" });
    const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];

    await dialConnection(wren, "juniper");

    await expect(getButton(wren, "Leave message")).toBeVisible();
    await expect
      .poll(() => readDevice(juniper))
      .toMatchObject({ shownNotifications: [{ title: "Missed call" }], systemActions: [] });
  },
);

test("a block ends the call and hides listings", { tag: "@blocking" }, async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];
  await openTab(juniper, "personals");
  await expect(getText(juniper, WRENS_HEADLINE)).toBeVisible();
  await startCall(wren, juniper, "juniper");

  await pressButton(wren, "Block or report");
  await pressButton(wren, "Block juniper");
  await pressButton(wren, "Block");

  for (const page of [wren, juniper]) await expect(getText(page, "Call ended")).toBeVisible();
  await pressButton(juniper, "Close");
  await expect(getText(juniper, "Will carry the thermos")).toBeVisible();
  await expect(getText(juniper, WRENS_HEADLINE)).toBeHidden();
});

test("an incoming call shows over an open sheet, which returns afterwards", async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];
  await openGathering(wren, "Long-table soup night");
  await pressButton(wren, "Request invite");

  await dialConnection(juniper, "wren");
  await pressButton(wren, "Decline");

  await expect(getButton(juniper, "Leave message")).toBeVisible();
  await expect(wren.getByRole("checkbox", { name: "I accept the house rules" })).toBeVisible();
});

test("a call resumes after the network drops", async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];
  await startCall(wren, juniper, "juniper");

  await juniper.context().setOffline(true);
  await expect(getText(juniper, "Reconnecting…")).toBeVisible();
  await juniper.context().setOffline(false);

  for (const page of [wren, juniper]) await expect(getCallTimer(page)).toBeVisible();
});
