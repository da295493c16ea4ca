import { getText, openTab, pressButton, signInWithCode } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("a member exports their data, deletes the account, then keeps it", async ({
  api,
  openApp,
}) => {
  const page = await openApp("wren");
  await openTab(page, "you");
  await pressButton(page, "Settings");

  const download = page.waitForEvent("download");
  await pressButton(page, /^Export my data/);
  expect((await download).suggestedFilename()).toBe("porchlight-export.zip");

  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete my account");
  await expect(getText(page, "Your account is hidden")).toBeVisible();

  await signInWithCode(page, api, "wren@example.com");
  await pressButton(page, "Keep my account");
  await expect(getText(page, "Long-table soup night")).toBeVisible();
});
