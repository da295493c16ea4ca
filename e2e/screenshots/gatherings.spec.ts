import { getButton, getText, openGathering, openTab, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";

test("a guest's screens", async ({ openApp }) => {
  const page = await openApp("wren");
  await getText(page, "Long-table soup night").waitFor();
  await capture(page, "feed");
  await openGathering(page, "Long-table soup night");
  await capture(page, "gathering");
  await pressButton(page, "Request invite");
  await capture(page, "gathering-rules-sheet");
  await page.keyboard.press("Escape");
  await pressButton(page, "Back");
  await openTab(page, "plans");
  await getText(page, "Birthday noodles").waitFor();
  await capture(page, "agenda");
  await openGathering(page, "Slow loop round the canal");
  await capture(page, "gathering-approved");
});

test("a host's screens", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "plans");
  await openTab(page, "hosting");
  await openGathering(page, "Silent reading, loud cake");
  await pressButton(page, /^Your guests/);
  await getButton(page, "Approve sable").waitFor();
  await capture(page, "guest-list");
  await pressButton(page, "Edit gathering");
  await getButton(page, "Save changes").waitFor();
  await capture(page, "gathering-editor");
});
