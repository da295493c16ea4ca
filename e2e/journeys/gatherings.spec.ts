import { differenceInSeconds, hoursToSeconds } from "date-fns";

import { POSITIONS } from "../../dev/positions";
import {
  acceptRulesAndRequest,
  fillField,
  getButton,
  getText,
  openFromAgenda,
  openGathering,
  pressButton,
  signUp,
} from "../support/actions";
import { readDevice } from "../support/device";
import { expect, test } from "../support/fixtures";
import { formatDaysAfterStart, START_TIME } from "../support/time";

test("a new member hosts, another requests a seat, and approval reveals the address", async ({
  api,
  openApp,
}) => {
  const inLondon = { position: POSITIONS.London };
  const host = await openApp(undefined, inLondon);
  await signUp(host, api, "lark");
  await expect(getText(host, "Nothing nearby yet — host one.")).toBeVisible();
  await pressButton(host, "Host a gathering");
  await fillField(host, "Title", "Pie and a pint");
  await fillField(host, "Date", formatDaysAfterStart(3));
  await fillField(host, "Address", "12 Lamb Street");
  await fillField(host, "Rule 1", "Shoes off");
  await pressButton(host, "Publish gathering");
  await pressButton(host, "Your guests");

  const guest = await openApp(undefined, inLondon);
  await signUp(guest, api, "robin");
  await openGathering(guest, "Pie and a pint");
  await pressButton(guest, "Request invite");
  await acceptRulesAndRequest(guest);
  await expect(getText(guest, "12 Lamb Street")).toBeHidden();
  await pressButton(host, "Approve robin");

  await expect(getText(guest, "12 Lamb Street")).toBeVisible();
});

test(
  "Request invite is disabled until the rules are accepted",
  { tag: "@rules-acceptance" },
  async ({ openApp }) => {
    const page = await openApp("wren");
    await openGathering(page, "Long-table soup night");
    await pressButton(page, "Request invite");
    const checkbox = page.getByRole("checkbox", { name: "I accept the house rules" });
    await expect(checkbox).not.toBeChecked();
    await expect(getButton(page, "Request invite")).toBeDisabled();

    await checkbox.click();

    await expect(getButton(page, "Request invite")).toBeEnabled();
  },
);

test("a third member sees Full and cannot request", { tag: "@capacity" }, async ({ openApp }) => {
  const page = await openApp("wren");

  await openGathering(page, "Two chairs and a filter");

  await expect(getText(page, "Full, all 2 seats taken")).toBeVisible();
  await expect(getButton(page, "Request invite")).toBeHidden();
});

test(
  "a host runs a dinner, duplicates it and approves a past guest",
  { tag: "@recurring-host" },
  async ({ api, openApp }) => {
    const host = await openApp("hamid");
    await openFromAgenda(host, "hosting", "Dumplings by committee");
    await pressButton(host, "Announcements");
    await fillField(host, "A note to your guests", "Bring a rolling pin.");
    await pressButton(host, "Send to guests");
    await expect(getText(host, "Sent to your guests")).toBeVisible();
    await pressButton(host, "Back");

    const guest = await openApp("dara");
    await openFromAgenda(guest, "going", "Dumplings by committee");
    await expect(getText(guest, "Bring a rolling pin.")).toBeVisible();
    const download = guest.waitForEvent("download");
    await pressButton(guest, "Add to calendar");
    expect((await download).suggestedFilename()).toBe("gathering.ics");

    const hostApi = await api.signIn("hamid");
    const [{ startAt }] = (await hostApi.call("GET", "/agenda?section=hosting")).items;
    await api.advanceClock(differenceInSeconds(startAt, START_TIME));
    await host.reload();
    await openFromAgenda(host, "hosting", "Dumplings by committee");
    await pressButton(host, "Your guests");
    await pressButton(host, "Check in dara");
    await expect(getText(guest, "You’re checked in.")).toBeVisible();

    await api.advanceClock(hoursToSeconds(4));
    await host.reload();
    await openFromAgenda(host, "past", "Dumplings by committee");
    await pressButton(host, "Host again");
    await fillField(host, "Title", "More dumplings");
    await fillField(host, "Date", formatDaysAfterStart(35));
    await pressButton(host, "Publish gathering");
    await pressButton(host, "Your guests");

    await pressButton(guest, "Back");
    await expect(getText(guest, /^invited$/)).toBeVisible();
    await openGathering(guest, "More dumplings");
    await pressButton(guest, "Request invite");
    await acceptRulesAndRequest(guest);
    await pressButton(host, "Approve dara");

    await expect(getText(guest, "Sonnenallee 101, second floor")).toBeVisible();
  },
);

test("an invite link survives sign-up and a restart", async ({ api, openApp, previewUrl }) => {
  const host = await openApp("juniper");
  await openFromAgenda(host, "hosting", "Birthday noodles");
  await pressButton(host, "Share gathering");
  await pressButton(host, "Share link");
  const readSharedLink = async () =>
    JSON.stringify(await readDevice(host)).match(/http[^" ]+\/invite\/[\w-]+/)?.[0] ?? "";
  await expect.poll(readSharedLink).not.toBe("");

  const guest = await openApp();
  await guest.goto(await readSharedLink());
  const appLink = await guest
    .getByRole("link", { name: "Open in Porchlight" })
    .getAttribute("href");
  // A browser cannot follow the app's scheme, so the preview takes the link as its query.
  await guest.goto(`${previewUrl}/?${appLink}`);
  await expect(getText(guest, "Sign in and we’ll open your invitation")).toBeVisible();
  await guest.goto(previewUrl);
  await signUp(guest, api, "robin");

  await expect(getText(guest, "Birthday noodles")).toBeVisible();
  await expect(getText(guest, "Wrangelstraße 8")).toBeHidden();
  await pressButton(guest, "Request invite");
  await acceptRulesAndRequest(guest);
});

test("cancelling leaves the editor without asking about unsaved edits", async ({ openApp }) => {
  const page = await openApp("wren");
  await openFromAgenda(page, "hosting", "Silent reading, loud cake");
  await pressButton(page, /^Your guests/);
  await pressButton(page, "Edit gathering");
  await fillField(page, "Title", "Silent cake");

  await pressButton(page, "Cancel gathering");
  await getText(page, "Cancel this gathering?").waitFor();
  await pressButton(page, "Cancel gathering");

  await expect(page.getByLabel("Title", { exact: true })).toBeHidden();
  await expect(page.getByRole("dialog")).toBeHidden();
});
