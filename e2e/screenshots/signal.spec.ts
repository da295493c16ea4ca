import { POSITIONS } from "../../dev/positions";
import { getButton, getText, openTab, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";
import { getSignalSwitch, openSignalTab, switchSignalOn } from "../support/signal";

test("the signal", async ({ openApp }) => {
  const page = await openApp("wren");
  await openSignalTab(page);
  await capture(page, "signal-off");
  await switchSignalOn(page);
  await pressButton(page, "Say hello to mateo");
  await capture(page, "signal-wave-sheet");
  await pressButton(page, "Up for a short walk?");
  await getText(page, /^sent$/).waitFor();
  await getSignalSwitch(page).scrollIntoViewIfNeeded();
  await capture(page, "signal-on");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 1000);
  await capture(page, "signal-nearby-list");
  await pressButton(page, "Distances are blurred on purpose");
  await capture(page, "signal-distance-sheet");
  await pressButton(page, "Done");
  await page.context().setOffline(true);
  await getText(page, "need a live connection").waitFor();
  await capture(page, "signal-offline");
});

test("the signal without a list", async ({ openApp }) => {
  const deniedPage = await openApp("finch", { locationPermission: "blocked" });
  await openTab(deniedPage, "signal");
  await getText(deniedPage, "Location is off").waitFor();
  await capture(deniedPage, "signal-permission-blocked");

  const distantPage = await openApp("finch", { position: POSITIONS.London });
  await openTab(distantPage, "signal");
  await getText(distantPage, "No other lights just now").waitFor();
  await capture(distantPage, "signal-empty");
});

test("connections", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "people");
  await getButton(page, "juniper").waitFor();
  await capture(page, "connections");
  await pressButton(page, "juniper");
  await getButton(page, "Remove connection").waitFor();
  await capture(page, "connection");
  await pressButton(page, "Remove connection");
  await capture(page, "connection-remove-sheet");

  const newMemberPage = await openApp("finch");
  await openTab(newMemberPage, "people");
  await getText(newMemberPage, "No connections yet").waitFor();
  await capture(newMemberPage, "connections-empty");
});
