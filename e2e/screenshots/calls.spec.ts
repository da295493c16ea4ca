import { getButton, getText, openTab, pressButton } from "../support/actions";
import { dialConnection, getCallTimer, toggleMute } from "../support/calls";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";

test("an answered call", async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];
  await dialConnection(wren, "juniper");
  await getButton(juniper, "Answer").waitFor();
  await Promise.all([capture(wren, "call-outgoing"), capture(juniper, "call-incoming")]);
  await pressButton(juniper, "Answer");
  await getCallTimer(wren).waitFor();
  await toggleMute(wren);
  await capture(wren, "call-active");
  await pressButton(wren, "Hide call");
  await capture(wren, "call-activity-bar");
  await pressButton(wren, "On a call with juniper");
  await wren.context().setOffline(true);
  await getText(wren, "Reconnecting…").waitFor();
  await capture(wren, "call-reconnecting");
  await getText(wren, "Call ended").waitFor();
  await capture(wren, "call-ended");
});

test("a call that is not answered", async ({ openApp, api }) => {
  const page = await openApp("wren");
  await dialConnection(page, "juniper");
  await getText(page, "Calling…").waitFor();
  await api.advanceClock(30);
  await getButton(page, "Leave message").waitFor();
  await capture(page, "call-missed");
});

test("a refused microphone", async ({ openApp }) => {
  const page = await openApp("wren");
  await page.evaluate(() => {
    // The app reads only `state`.
    navigator.permissions.query = async () => ({ state: "denied" }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("permission denied"));
  });
  await openTab(page, "people");
  await pressButton(page, "Call juniper");
  await getButton(page, "Continue").waitFor();
  await capture(page, "call-microphone-prompt");
  await pressButton(page, "Continue");
  await getButton(page, "Open settings").waitFor();
  await capture(page, "call-microphone-refused");
});
