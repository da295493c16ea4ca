import { getButton, getText, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";
import { createSafetyPlan, fillContactFields, openPhoneAwayOffer } from "../support/safety";

test("the safety kit and the rescue call", async ({ openApp }) => {
  const page = await openApp("wren");
  await pressButton(page, "Safety kit");
  await getButton(page, "Make a plan").waitFor();
  await capture(page, "safety-kit-empty");
  await pressButton(page, /^From Mum/);
  await capture(page, "rescue-call-name");
  await pressButton(page, "Done");
  await pressButton(page, "Rescue call");
  await getText(page, "Mum rings in").waitFor();
  await capture(page, "rescue-call-scheduled");
  await pressButton(page, "Cancel call");
  await page.getByRole("radio", { name: "now" }).click();
  await pressButton(page, "Rescue call");
  await capture(page, "rescue-call-ringing");
  await pressButton(page, "Answer");
  await capture(page, "rescue-call-answered");
  await pressButton(page, "Hang up");
  await pressButton(page, "Make a plan");
  await pressButton(page, "Fill in from a gathering");
  await capture(page, "safety-plan-picker");
  await pressButton(page, /^Slow loop round the canal/);
  await fillContactFields(page);
  await capture(page, "safety-plan-editor");
  await pressButton(page, "Start the timer");
  await getButton(page, "Share plan").waitFor();
  await capture(page, "safety-kit-gathering");
});

test("a plan's states, for the member and the contact", async ({ api, openApp }) => {
  const wren = await api.signIn("wren");
  const plan = await createSafetyPlan(wren, 120);
  await api.advanceClock(45 * 60);
  const page = await openApp("wren");
  const contactPage = await page.context().newPage();

  async function captureContactPage(url: string, state: string) {
    await contactPage.goto(url);
    await capture(contactPage, `safety-contact-${state}`);
  }

  await getButton(page, "Safety timer running").waitFor();
  await capture(page, "safety-activity-bar");
  await pressButton(page, "Safety timer running");
  await capture(page, "safety-kit-armed");
  await captureContactPage(plan.url, "armed");
  await api.advanceClock(78 * 60);
  await getText(page, "until the alert").waitFor();
  await capture(page, "safety-kit-due");
  await captureContactPage(plan.url, "due");
  await api.advanceClock(10 * 60);
  await getText(page, "Sam has been alerted").waitFor();
  await capture(page, "safety-kit-alerted");
  await captureContactPage(plan.url, "missed");
  await wren.call("POST", `/safety-plans/${plan.id}/check-in`);
  await captureContactPage(plan.url, "checked-in");

  const cancelledPlan = await createSafetyPlan(wren, 60);
  await wren.call("POST", `/safety-plans/${cancelledPlan.id}/cancel`);
  await captureContactPage(cancelledPlan.url, "cancelled");
  const alertedPlan = await createSafetyPlan(wren, 60);
  await wren.call("POST", `/safety-plans/${alertedPlan.id}/alert`);
  await captureContactPage(alertedPlan.url, "help-requested");
  await captureContactPage(`${api.url}/plan/expired`, "expired");

  await getText(page, "Sam has been alerted").waitFor();
  await page.context().setOffline(true);
  await pressButton(page, "I’m safe");
  await getButton(page, "Text Sam yourself").waitFor();
  await capture(page, "safety-kit-queued");
});

test("an alert that the gateway refuses, with the longest text", async ({ api, openApp }) => {
  const plan = {
    ...(await createSafetyPlan(await api.signIn("wren"), 60)),
    description: "Coffee and a long walk with juniper, ".repeat(3),
    contactName: "Maximiliane Featherstonehaugh-Winterbach",
    state: "alerted",
    alertDelivery: "failing",
  };
  const page = await openApp("wren");
  await page.route("**/safety-plans/open", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { plan } }),
  );
  await page.evaluate(() => sessionStorage.removeItem("query-cache"));
  await page.reload();
  await pressButton(page, /^We can’t reach/);
  await capture(page, "safety-kit-failing");
});

test("phone-away mode", async ({ openApp }) => {
  const page = await openApp("wren");
  await openPhoneAwayOffer(page);
  await getButton(page, "Turn on phone-away mode").waitFor();
  await capture(page, "phone-away-offer");
  await pressButton(page, "Turn on phone-away mode");
  await capture(page, "phone-away");
});
