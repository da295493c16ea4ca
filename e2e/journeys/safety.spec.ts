import { addMinutes, format } from "date-fns";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { readDevice, waitUntilCached } from "../support/device";
import { expect, test } from "../support/fixtures";
import {
  CONTACT_PHONE,
  createSafetyPlan,
  fillContactFields,
  openPhoneAwayOffer,
} from "../support/safety";
import { START_TIME } from "../support/time";

test(
  "a missed check-in alerts the contact",
  { tag: "@check-in-alert" },
  async ({ api, openApp }) => {
    const page = await openApp("wren");
    await pressButton(page, "Safety kit");
    await pressButton(page, "Make a plan");
    await fillField(page, "Who you’re meeting", "Coffee with juniper");
    await fillField(page, "Where", "Corner café by the bridge");
    await fillContactFields(page);
    await fillField(page, "Check in at", format(addMinutes(START_TIME, 1), "HH:mm"));
    await pressButton(page, "Start the timer");
    await pressButton(page, "Share plan");
    const [sharedText = ""] = (await readDevice(page)).systemActions;
    const planUrl = sharedText.slice(sharedText.indexOf("http"));
    expect(await api.listMessages(CONTACT_PHONE)).toEqual([]);

    await api.advanceClock(11 * 60);

    await expect(getText(page, "Sam has been alerted")).toBeVisible();
    expect(await api.listMessages(CONTACT_PHONE)).toEqual([
      expect.stringContaining("Coffee with juniper"),
    ]);
    const contactPage = await page.context().newPage();
    await contactPage.goto(planUrl);
    await expect(getText(contactPage, "Renate hasn’t checked in")).toBeVisible();
  },
);

test("an offline check-in is sent on reconnecting, with an all-clear", async ({ api, openApp }) => {
  await createSafetyPlan(await api.signIn("wren"), 1);
  const page = await openApp("wren");
  await pressButton(page, /^(Safety timer running|Time to check in)$/);
  await page.context().setOffline(true);
  await pressButton(page, "I’m safe");
  await expect(getText(page, "Sam may still be alerted")).toBeVisible();
  await api.advanceClock(11 * 60);

  await page.context().setOffline(false);

  await expect(getButton(page, "Make a plan")).toBeVisible();
  await api.advanceClock(0);
  await expect.poll(async () => (await api.listMessages(CONTACT_PHONE))[0]).toContain("all clear");
});

test(
  "phone-away mode opens the dialer, also offline after a restart",
  { tag: "@emergency-call" },
  async ({ api, openApp }) => {
    const page = await openApp("wren");
    await openPhoneAwayOffer(page);
    await pressButton(page, "Turn on phone-away mode");
    await expect(getText(page, "You’re here.")).toBeVisible();
    await waitUntilCached(page, '"account"');
    await page.route(`${api.url}/**`, (route) => route.abort());
    await page.reload();

    await pressButton(page, "Emergency call");

    expect((await readDevice(page)).systemActions).toEqual(["Dialer: 112"]);
    await pressButton(page, "Leave gathering");
    await expect(page.getByRole("heading", { name: "the paper" })).toBeVisible();
  },
);

test("a rescue call rings over phone-away mode and can be answered", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await openPhoneAwayOffer(page);
  await pressButton(page, "Turn on phone-away mode");
  await pressButton(page, "Safety kit");
  await page.getByRole("radio", { name: "5 min" }).click();
  await pressButton(page, "Rescue call");
  await expect(getText(page, "Mum rings in")).toBeVisible();
  expect((await readDevice(page)).scheduledNotifications).toContainEqual(
    expect.objectContaining({ title: "Mum", channel: "ringing" }),
  );
  await pressButton(page, "Back");

  await api.advanceClock(5 * 60);
  await pressButton(page, "Answer");
  await pressButton(page, "Hang up");

  await expect(getText(page, "You’re here.")).toBeVisible();
  expect((await readDevice(page)).systemActions).toEqual(["Ringtone stopped", "Ringtone started"]);
});

test("phone-away mode ends with the gathering", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await openPhoneAwayOffer(page);
  await pressButton(page, "Turn on phone-away mode");
  await expect(getButton(page, "Exit mode")).toBeVisible();

  await api.advanceClock(6 * 3600);

  await expect(getButton(page, "Exit mode")).toBeHidden();
  await expect(page.getByRole("heading", { name: "Tea and tall tales" })).toBeVisible();
});
