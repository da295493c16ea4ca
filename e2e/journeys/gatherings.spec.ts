import { addDays, format } from "date-fns";

import {
  acceptRulesAndRequest,
  fillField,
  getButton,
  getText,
  openGathering,
  pressButton,
  signUp,
} from "../support/actions";
import { expect, test } from "../support/fixtures";

test("a new member hosts, another requests a seat, and approval reveals the address", async ({
  api,
  openApp,
}) => {
  const inLondon = { position: { lat: 51.5085, lng: -0.1257 } };
  const host = await openApp(undefined, inLondon);
  await signUp(host, api, "lark");
  await expect(getText(host, "Nothing nearby yet — host one.")).toBeVisible();
  await pressButton(host, "Host a gathering");
  await fillField(host, "Title", "Pie and a pint");
  await fillField(host, "Date", format(addDays(new Date(), 3), "yyyy-MM-dd"));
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
