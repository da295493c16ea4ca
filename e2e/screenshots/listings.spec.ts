import { fillField, getButton, getText, openTab, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";

test("browsing and responding", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "friends");
  await getText(page, "Three more for a Tuesday table").waitFor();
  await capture(page, "listings-friends");
  await openTab(page, "personals");
  await getText(page, "Reads the last page first").waitFor();
  await capture(page, "listings-personals");
  await pressButton(page, "Filters");
  await page.getByRole("checkbox", { name: "yoga" }).click();
  await capture(page, "listings-filters");
  await pressButton(page, "Show listings");
  await getText(page, "Nothing matches").waitFor();
  await capture(page, "listings-no-match");
  await pressButton(page, "Clear interests");
  await pressButton(page, /^Second fiddle/);
  await capture(page, "listing");
  await pressButton(page, "Respond");
  await fillField(page, "Your reply", "A busker on the bridge, playing Bach slightly too fast.");
  await capture(page, "listing-respond");
  await pressButton(page, "Send reply");
  await getText(page, "We’ll tell you if sable accepts").waitFor();
  await capture(page, "listing-responded");
});

test("an owner's screens", async ({ openApp }) => {
  const page = await openApp("wren");
  await openTab(page, "you");
  await pressButton(page, "My listings");
  await getText(page, "Missed my stop again").waitFor();
  await capture(page, "my-listings");
  await pressButton(page, "Write a listing");
  await page.getByRole("radio", { name: "friendship" }).click();
  await capture(page, "listing-composer");
  await fillField(page, "Headline", "A remarkably long headline ".repeat(3));
  await fillField(page, "Your words", "And a great many words to go with it. ".repeat(26));
  await pressButton(page, "Publish listing");
  await getButton(page, "Manage my listings").waitFor();
  await capture(page, "listing-longest");
  await pressButton(page, "Manage my listings");
  await pressButton(page, "2 new replies");
  await getButton(page, "Accept esme").waitFor();
  await capture(page, "listing-responses");
});

test("the inbox", async ({ openApp }) => {
  const page = await openApp("wren", { notificationPermission: "undetermined" });
  await openTab(page, "you");
  await pressButton(page, /^Notices/);
  await getButton(page, "Mark all as read").waitFor();
  await capture(page, "inbox");
});

test("empty states", async ({ openApp }) => {
  const page = await openApp("ines", { notificationPermission: "denied" });
  await openTab(page, "people");
  await openTab(page, "replies");
  await getText(page, "No new replies").waitFor();
  await capture(page, "listing-responses-empty");
  await pressButton(page, "My listings");
  await getText(page, "Nothing in print yet").waitFor();
  await capture(page, "my-listings-empty");
  await pressButton(page, "Back");
  await openTab(page, "you");
  await pressButton(page, /^Notices/);
  await getText(page, "Notifications are off").waitFor();
  await capture(page, "inbox-permission-denied");
});
