import type { Page } from "@playwright/test";

import { getButton, getText, openGathering, openTab, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { signInToConsole, suspendFromQueue } from "../support/console";
import { test } from "../support/fixtures";

/** Staff mostly work at a desk, so the console is also captured at a laptop's width. */
async function captureConsole(page: Page, name: string) {
  await capture(page, name);
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.screenshot({ path: `screenshots/light-1200/${name}.png`, fullPage: true });
}

test("reporting and blocking", async ({ openApp }) => {
  const page = await openApp("wren");
  await openGathering(page, "Long-table soup night");
  await pressButton(page, "More options, marigold");
  await capture(page, "report-menu");
  await pressButton(page, "Block marigold");
  await capture(page, "block-confirmation");
  await pressButton(page, "Not now");
  await pressButton(page, "More options, marigold");
  await pressButton(page, "Report");
  await getButton(page, "Send report").waitFor();
  await capture(page, "report");
  await page.getByRole("radio", { name: "Threats or danger" }).click();
  await page.getByRole("checkbox", { name: "Also block marigold" }).click();
  await capture(page, "report-filled");
  await pressButton(page, "Send report");
  await getButton(page, "Done").waitFor();
  await capture(page, "report-sent");
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await openTab(page, "you");
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Blocked/);
  await getButton(page, "Unblock marigold").waitFor();
  await capture(page, "blocked-members");
  await pressButton(page, "Unblock marigold");
  await pressButton(page, "Unblock");
  await getText(page, "Nobody is blocked").waitFor();
  await capture(page, "blocked-members-empty");
});

test("the console", async ({ page, api, openApp }) => {
  await page.goto(`${api.url}/console`);
  await captureConsole(page, "console-sign-in");
  await signInToConsole(page, api);
  await captureConsole(page, "console-queue");
  await page.getByRole("link", { name: /^Photo · / }).click();
  await page.getByText("Show the photo").click();
  await page.waitForLoadState("networkidle");
  await captureConsole(page, "console-photo-report");
  await page.goBack();
  await page.getByRole("link", { name: "Profile · pascal", exact: true }).click();
  await captureConsole(page, "console-report");
  await page.goBack();
  await suspendFromQueue(page, "Profile · pascal", "You kept on after two members said no.");
  await page.getByRole("link", { name: "suspended" }).click();
  await captureConsole(page, "console-suspended");
  await page.getByRole("link", { name: "pascal" }).click();
  await captureConsole(page, "console-member");
  await page.getByRole("link", { name: "audit log" }).click();
  await captureConsole(page, "console-audit");

  const suspendedPage = await openApp("pascal");
  await getText(suspendedPage, "Your account is suspended").waitFor();
  await capture(suspendedPage, "account-suspended");

  await page.goto(`${api.url}/console`);
  await page.getByRole("link", { name: "Warn: Profile · florian" }).click();
  await page.getByLabel("Message to the member").fill("Porchlight isn’t a place to sell tours.");
  await page.getByRole("button", { name: "Warn" }).click();
  await page.getByText("The member has been warned.").waitFor();
  const warnedPage = await openApp("florian");
  await getText(warnedPage, "A word from the moderators").waitFor();
  await capture(warnedPage, "account-warned");
});
