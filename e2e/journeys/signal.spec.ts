import { POSITIONS } from "../../dev/positions";
import { getButton, getText, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { getSignalSwitch, openSignalTab, switchSignalOn } from "../support/signal";

test("a signal turns off after an hour", { tag: "@signal-expiry" }, async ({ openApp, api }) => {
  const owner = await openApp("sable");
  const viewer = await openApp("finch");
  await openSignalTab(owner);
  await openSignalTab(viewer);
  await switchSignalOn(owner);
  await expect(getButton(viewer, "Say hello to sable")).toBeVisible();

  await api.advanceClock(60 * 60);

  await expect(getSignalSwitch(owner)).not.toBeChecked();
  await expect(getButton(viewer, "Say hello to sable")).toBeHidden();
});

test(
  "a signal shows only an alias, two interests and a band",
  { tag: "@signal-privacy" },
  async ({ openApp, api }) => {
    const ownerApi = await api.signIn("sable");
    const { profile } = await ownerApi.call("GET", "/me");
    const owner = await openApp("sable", { position: POSITIONS["Kreuzberg, next cell"] });
    const viewer = await openApp("finch");
    const responseBodies: Promise<string>[] = [];
    viewer.on("response", (response) => {
      if (response.url().includes("/signals?") && response.request().method() === "GET") {
        responseBodies.push(response.text());
      }
    });
    await openSignalTab(owner);
    await switchSignalOn(owner);

    await openSignalTab(viewer);

    const row = getButton(viewer, "Say hello to sable").locator("../..");
    await expect(row).toHaveText(/^Ssable<500 mmusic · teaSay hello\W*$/);
    const receivedText = (await Promise.all(responseBodies)).join();
    expect(receivedText).toContain("sable");
    for (const secret of [profile.id, profile.identifier, profile.bio, "poetry", "u33d", "52.49"]) {
      expect(receivedText).not.toContain(secret);
    }
  },
);

test("a returned wave forms a connection, which can be removed", async ({ openApp }) => {
  const sender = await openApp("sable");
  const recipient = await openApp("finch");
  for (const page of [sender, recipient]) {
    await openSignalTab(page);
    await switchSignalOn(page);
  }

  await pressButton(sender, "Say hello to finch");
  await pressButton(sender, "Fancy a coffee?");
  await expect(getText(sender, /^sent$/)).toBeVisible();
  await expect(getText(recipient, "“Fancy a coffee?”")).toBeVisible();
  await pressButton(recipient, "Wave back to sable");
  await expect(getText(sender, /^connected$/)).toBeVisible();

  await openTab(sender, "people");
  await expect(getButton(sender, "finch")).toBeVisible();
  await openTab(recipient, "people");
  await pressButton(recipient, "sable");
  await pressButton(recipient, "Remove connection");
  await pressButton(recipient, "Remove");
  await expect(getText(recipient, "No connections yet")).toBeVisible();
  await expect(getButton(sender, "finch")).toBeHidden();
});
