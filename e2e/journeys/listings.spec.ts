import { fillField, getButton, getText, openTab, pressButton } from "../support/actions";
import { readDevice, restartWithoutServer, waitUntilCached } from "../support/device";
import { expect, test } from "../support/fixtures";

test("an accepted response to a new listing connects two members", async ({ openApp }) => {
  const owner = await openApp("ravi");
  await openTab(owner, "friends");
  await pressButton(owner, "Write a listing");
  await fillField(owner, "Headline", "Telescope seeks queue");
  await fillField(owner, "Your words", "Saturn is up on Thursday.");
  await pressButton(owner, "Publish listing");
  await expect(getText(owner, "Your listing is in the paper")).toBeVisible();

  const sender = await openApp("greta");
  await openTab(sender, "friends");
  await pressButton(sender, "Respond to ravi");
  await fillField(sender, "Your reply", "I’ll bring cardamom buns.");
  await pressButton(sender, "Send reply");
  await expect(getText(sender, "Reply sent")).toBeVisible();

  await expect
    .poll(async () => (await readDevice(owner)).shownNotifications[0]?.body)
    .toBe("greta wrote to you.");
  const [notification] = (await readDevice(owner)).shownNotifications;
  await owner.evaluate(
    (data) => window.postMessage({ pressedNotification: data }),
    notification?.data,
  );
  await expect(getText(owner, "I’ll bring cardamom buns.")).toBeVisible();
  await pressButton(owner, "Accept greta");
  await expect(getText(owner, "You met through a listing")).toBeVisible();

  await expect(getText(sender, "accepted")).toBeVisible();
  await openTab(sender, "you");
  await pressButton(sender, /^Notices/);
  await pressButton(sender, /^A new connection, You and ravi/);
  await expect(getText(sender, "You met through a listing")).toBeVisible();
});

test("two interests narrow the personals to listings with either", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "personals");
  await expect(getText(page, "Will carry the thermos")).toBeVisible();

  await page.getByRole("checkbox", { name: "film" }).click();
  await page.getByRole("checkbox", { name: "cooking" }).click();

  await expect(getText(page, "Missed my stop again")).toBeVisible();
  await expect(getText(page, "Reads the last page first")).toBeVisible();
  await expect(getText(page, "Will carry the thermos")).toBeHidden();
});

test("listings stay readable after a restart without the server", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "personals");
  await expect(getText(page, "Will carry the thermos")).toBeVisible();
  await waitUntilCached(page, "Will carry the thermos");

  await restartWithoutServer(page, api);
  await openTab(page, "personals");
  await pressButton(page, /^Will carry the thermos/);

  await expect(getButton(page, "Respond")).toBeVisible();
  await expect(getText(page, "You bring the questions.")).toBeVisible();
  await expect(getText(page, "Offline")).toBeVisible();
});
