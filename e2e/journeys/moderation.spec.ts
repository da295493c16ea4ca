import { fillField, getText, openGathering, openTab, pressButton } from "../support/actions";
import { signInToConsole, suspendFromQueue } from "../support/console";
import { expect, test } from "../support/fixtures";

const GATHERING_TITLE = "Long-table soup night";

test("a report leads to a suspension, which a moderator can lift", async ({
  openApp,
  api,
  page: consolePage,
}) => {
  const host = await openApp("marigold");
  const reporter = await openApp("wren");
  await openGathering(reporter, GATHERING_TITLE);
  await pressButton(reporter, "More options, marigold");
  await pressButton(reporter, "Report");
  await reporter.getByRole("radio", { name: "Scam or spam" }).click();
  await fillField(reporter, "Anything we should know? (optional)", "Charges at the door.");
  await pressButton(reporter, "Send report");
  await expect(getText(reporter, "Thank you for telling us")).toBeVisible();

  await signInToConsole(consolePage, api);
  await consolePage.getByRole("link", { name: "Gathering · marigold", exact: true }).click();
  await expect(consolePage.getByText("Charges at the door.")).toBeVisible();
  await consolePage.goBack();
  await suspendFromQueue(consolePage, "Gathering · marigold", "Gatherings must be free.");

  await expect(host.getByRole("heading", { name: "Your account is suspended" })).toBeVisible();
  await expect(getText(host, "Gatherings must be free.")).toBeVisible();
  await expect(host.getByRole("tab")).toHaveCount(0);

  await consolePage.getByRole("link", { name: "suspended" }).click();
  await consolePage.getByRole("link", { name: "marigold" }).click();
  await consolePage.getByRole("button", { name: "Reinstate" }).click();

  await expect(host.getByRole("tab", { name: "paper" })).toBeVisible();
});

test("a block hides the host's gathering until it is lifted in settings", async ({ openApp }) => {
  const page = await openApp("wren");
  await openGathering(page, GATHERING_TITLE);
  await pressButton(page, "More options, marigold");
  await pressButton(page, "Block marigold");
  await pressButton(page, "Block");
  await expect(getText(page, "No longer available")).toBeVisible();

  await pressButton(page, "Back");
  await openTab(page, "you");
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Blocked/);
  await pressButton(page, "Unblock marigold");
  await pressButton(page, "Unblock");
  await expect(getText(page, "Nobody is blocked")).toBeVisible();

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await openTab(page, "paper");
  await expect(getText(page, GATHERING_TITLE)).toBeVisible();
});
