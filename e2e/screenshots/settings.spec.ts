import { getText, openTab, pressButton, signInWithCode } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";

test("settings and deletion", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "you");
  await pressButton(page, "Settings");
  await capture(page, "settings");
  await pressButton(page, "Delete my account");
  await capture(page, "deletion-confirmation");
  await pressButton(page, "Delete my account");
  await getText(page, "Your account is hidden").waitFor();
  await capture(page, "welcome-after-deletion");
  await signInWithCode(page, api, "wren@example.com");
  await getText(page, "Your account is being deleted").waitFor();
  await capture(page, "deletion-pending");
});

test("public pages", async ({ api, page }) => {
  for (const name of ["terms", "privacy", "child-safety", "support", "delete-account"]) {
    await page.goto(`${api.url}/${name}`);
    await capture(page, `web-${name}`);
  }
});
