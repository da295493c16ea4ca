import { getButton, getText, openFromAgenda, openTab, pressButton } from "../support/actions";
import { drawPng, openAttendeeSelection, openPastAlbum, pickPhotos } from "../support/albums";
import { expect, test } from "../support/fixtures";

test("a non-attendee is denied the album", { tag: "@album-access" }, async ({ openApp }) => {
  // wren has a seat at this gathering, but has not checked in.
  const page = await openApp("wren");
  await openFromAgenda(page, "going", "Tea and tall tales");

  await pressButton(page, /^Album/);

  await expect(getText(page, "This album is private")).toBeVisible();
  await expect(getButton(page, "Add photos")).toBeHidden();
});

test("a guest uploads photos, and the host deletes one", async ({ openApp }) => {
  const guest = await openApp("wren");
  await openPastAlbum(guest, "Harvest supper");
  await pickPhotos(guest, [await drawPng(guest, 640, 480), await drawPng(guest, 3000, 1500)]);
  await expect(getText(guest, "14 photos")).toBeVisible({ timeout: 30_000 });

  const host = await openApp("marigold");
  await openPastAlbum(host, "Harvest supper");
  await pressButton(host, "Photo 1, by wren");
  const image = host.getByRole("img", { name: "Photo 1, by wren" }).locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 2048);
  await pressButton(host, "Delete photo");
  await getText(host, "Delete this photo?").waitFor();
  await pressButton(host, "Delete photo");

  await expect(getText(host, "13 photos")).toBeVisible();
});

test("the viewer moves by swipe and by button", async ({ openApp }) => {
  const page = await openApp("wren");
  const getPhoto = (name: string) => page.getByRole("img", { name });
  await openPastAlbum(page, "Harvest supper");
  await pressButton(page, "Photo 8, by marigold");

  await getPhoto("Photo 8, by marigold").hover();
  await page.mouse.wheel(-390, 0);
  await expect(getText(page, "7 of 12")).toBeVisible();
  await pressButton(page, "Previous photo");

  await expect(getPhoto("Photo 6, by noor")).toBeInViewport({ ratio: 0.9 });
});

test("two attendees who pick each other are connected", async ({ openApp }) => {
  const wren = await openApp("wren");
  await openAttendeeSelection(wren, "Harvest supper");
  await pressButton(wren, "Count me in");
  await pressButton(wren, "Pick hazel");
  await expect(getButton(wren, "Picked hazel")).toBeVisible();

  const hazel = await openApp("hazel");
  await openAttendeeSelection(hazel, "Harvest supper");
  await pressButton(hazel, "Pick wren");

  await expect(getText(hazel, /^connected$/)).toBeVisible();
  await expect(getButton(wren, "Picked hazel")).toBeHidden();
  await pressButton(hazel, "Back");
  await pressButton(hazel, "Back");
  await openTab(hazel, "people");
  await expect(getText(hazel, /^wren$/)).toBeVisible();
});
