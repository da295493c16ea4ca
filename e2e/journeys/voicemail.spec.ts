import { getButton, getText, pressButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { openAnsweringMachine, openRecorderAfterMissedCall } from "../support/voicemail";

test(
  "a 20 s message after a missed call arrives unheard and plays",
  { tag: "@voicemail" },
  async ({ api, openApp }) => {
    const caller = await openApp("wren");
    await openRecorderAfterMissedCall(caller, api, "marigold");
    await pressButton(caller, "Start recording");
    await getText(caller, /^0:2\d$/).waitFor({ timeout: 40_000 });
    await pressButton(caller, "Stop recording");
    await pressButton(caller, "Send message");
    await expect(getText(caller, "Message left for marigold")).toBeVisible();

    const callee = await openApp("marigold");
    await openAnsweringMachine(callee);
    await expect(getText(callee, /^new$/)).toBeVisible();
    await expect(getText(callee, /^0:(19|2\d)$/)).toBeVisible();
    await pressButton(callee, "Play message from wren");

    await expect(getText(callee, /^0:1[0-7]$/)).toBeVisible();
    await expect(getText(callee, /^new$/)).toBeHidden();
  },
);

test("a downloaded message plays offline", async ({ openApp }) => {
  const page = await openApp("wren");
  await openAnsweringMachine(page);
  await pressButton(page, "Play message from otto_b");
  await getButton(page, "Pause message from otto_b").waitFor();
  await pressButton(page, "Play message from juniper");
  await getButton(page, "Pause message from juniper").waitFor();
  await page.context().setOffline(true);
  await getText(page, "Offline").waitFor();

  await pressButton(page, "Play message from otto_b");

  await expect(getText(page, /^0:0[1-7]$/)).toBeVisible();
  await expect(getButton(page, "Pause message from otto_b")).toBeVisible();
});
