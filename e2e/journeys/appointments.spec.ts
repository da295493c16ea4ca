import { fillField, getText, openTab, pressButton } from "../support/actions";
import { readDevice } from "../support/device";
import { expect, test } from "../support/fixtures";
import { formatDaysAfterStart } from "../support/time";

test("an accepted meeting sets reminders for both and fills in a safety plan", async ({
  openApp,
}) => {
  const proposer = await openApp("wren");
  await openTab(proposer, "people");
  await pressButton(proposer, /^marigold/);
  await pressButton(proposer, "Suggest a meeting");
  await fillField(proposer, "Date", formatDaysAfterStart(3));
  await fillField(proposer, "Time", "15:00");
  await fillField(proposer, "Where", "Café Goldberg");
  await pressButton(proposer, "Send suggestion");
  await expect(getText(proposer, "waiting for a reply")).toBeVisible();

  const invitee = await openApp("marigold");
  await openTab(invitee, "plans");
  await pressButton(invitee, "Accept: Meeting wren");
  await pressButton(invitee, "Yes, I’ll be there");

  await expect(getText(proposer, /^agreed$/)).toBeVisible();
  for (const [page, alias] of [
    [proposer, "marigold"],
    [invitee, "wren"],
  ] as const) {
    await expect
      .poll(async () => JSON.stringify(await readDevice(page)))
      .toContain(`With ${alias} at 15:00.`);
  }
  await pressButton(invitee, "Make a safety plan");
  await expect(invitee.getByRole("textbox", { name: /^Where/ })).toHaveValue("Café Goldberg");
});
