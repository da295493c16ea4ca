import { getButton, getText, openFromAgenda, openTab, pressButton } from "../support/actions";
import { drawPng, openAttendeeSelection, openPastAlbum, pickPhotos } from "../support/albums";
import { capture } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("the album", async ({ openApp }) => {
  const page = await openApp("marigold");
  await openPastAlbum(page, "Harvest supper");
  await expect(getButton(page, /^Photo \d+/).locator("img")).toHaveCount(12);
  await capture(page, "album");

  await pressButton(page, "Photo 2, by kofi");
  await page.getByRole("img", { name: "Photo 2, by kofi" }).locator("img").waitFor();
  await capture(page, "album-viewer");
  await pressButton(page, "Close");

  // The request is never answered, so the second upload stays in progress.
  await page.route("**/photos", () => {});
  await pickPhotos(page, [Buffer.from("not an image"), await drawPng(page, 640, 480)]);
  await getText(page, "Couldn't upload").waitFor();
  await capture(page, "album-uploading");
});

test("the denied album and the empty album", async ({ openApp }) => {
  const page = await openApp("wren");
  await openFromAgenda(page, "going", "Tea and tall tales");
  await pressButton(page, /^Album/);
  await getText(page, "This album is private").waitFor();
  await capture(page, "album-denied");

  const host = await openApp("sable");
  await openFromAgenda(host, "hosting", "Tea and tall tales");
  await pressButton(host, /^Album/);
  await getText(host, "No photos yet").waitFor();
  await capture(host, "album-empty");
});

test("attendee selection", async ({ openApp }) => {
  const page = await openApp("wren");
  await openAttendeeSelection(page, "Harvest supper");
  await getButton(page, "Count me in").waitFor();
  await capture(page, "attendee-selection-opt-in");
  await pressButton(page, "Count me in");
  await pressButton(page, "Pick hazel");
  await getButton(page, "Picked hazel").waitFor();
  await capture(page, "attendee-selection");
});

test("the agenda's map and past gatherings", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "plans");
  await pressButton(page, "Map of your plans");
  await getText(page, "Tap a pin").waitFor();
  await capture(page, "agenda-map");
  await pressButton(page, "Slow loop round the canal");
  await capture(page, "agenda-map-selected");
  await pressButton(page, "Back");
  await openTab(page, "past");
  await getButton(page, "Album of Harvest supper").waitFor();
  await capture(page, "agenda-past");
});
