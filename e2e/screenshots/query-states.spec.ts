/** The loading, error and offline states of each list, with nothing cached. */
import type { Page, Route } from "@playwright/test";

import { getText, openGathering, openTab, pressButton } from "../support/actions";
import { openPastAlbum } from "../support/albums";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";

/** Unlike a search by text, this skips the tabs that stay mounted behind the current one. */
function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name }).first();
}

const STATES = {
  loading: { answer: () => {}, locate: (page: Page) => page.getByRole("progressbar").first() },
  error: {
    answer: (route: Route) =>
      route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } }),
    locate: (page: Page) => getHeading(page, "That didn’t load"),
  },
  offline: {
    answer: (route: Route) => route.abort(),
    locate: (page: Page) => getHeading(page, "You’re offline"),
  },
};

const TABS = {
  feed: "gatherings",
  listings: "personals",
  agenda: "plans",
  connections: "people",
  responses: "replies",
  voicemail: "answering machine",
};
const PROFILE_LINKS = { inbox: /^Notices/, "my-listings": "My listings" };

for (const [state, { answer, locate }] of Object.entries(STATES)) {
  test(`lists in the ${state} state`, async ({ api, openApp }) => {
    const page = await openApp();
    const isAccountRequest = (url: URL) => ["/me", "/localities/nearest"].includes(url.pathname);
    await page.route((url) => url.origin === api.url && !isAccountRequest(url), answer);
    const { token = "" } = await api.signIn("wren");
    await page.evaluate((token) => sessionStorage.setItem("session-token", token), token);
    await page.reload();

    for (const [name, tab] of Object.entries(TABS)) {
      await openTab(page, tab);
      await locate(page).waitFor();
      await capture(page, `${name}-${state}`);
    }
    await openTab(page, "you");
    for (const [name, link] of Object.entries(PROFILE_LINKS)) {
      await pressButton(page, link);
      await locate(page).waitFor();
      await capture(page, `${name}-${state}`);
      await pressButton(page, "Back");
    }
  });
}

test("the saved paper, and choosing an area", async ({ openApp }) => {
  const page = await openApp("wren", { locationPermission: "undetermined" });
  await getText(page, "Where shall we look?").waitFor();
  await capture(page, "area-prompt");
  await pressButton(page, "Use my location");
  await pressButton(page, /^Change area/);
  await page.getByLabel("City or neighbourhood").fill("Portland");
  await getText(page, "Oregon").waitFor();
  await capture(page, "area");
  await pressButton(page, "Back");
  await getText(page, "Long-table soup night").waitFor();
  await page.context().setOffline(true);
  await getText(page, /^Offline$/).waitFor();
  await capture(page, "feed-saved");

  const deniedPage = await openApp("finch", { locationPermission: "blocked" });
  await getText(deniedPage, "Where shall we look?").waitFor();
  await capture(deniedPage, "area-prompt-denied");
});

test("a detail screen without its data", async ({ api, openApp }) => {
  const page = await openApp("wren");
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route(`${api.url}/gatherings/*`, (route) =>
    route.fulfill({ status: 404, headers, json: { code: "not_found" } }),
  );
  await openGathering(page, "Long-table soup night");
  await getText(page, "No longer available").waitFor();
  await capture(page, "gathering-unavailable");
  await pressButton(page, "Back");

  await page.route("**/photos*", STATES.loading.answer);
  await openPastAlbum(page, "Harvest supper");
  await STATES.loading.locate(page).waitFor();
  await capture(page, "album-loading");
  await pressButton(page, "Back");

  // A reply that breaks the schema makes the screen throw while it renders.
  await page.route(`${api.url}/connections*`, (route) =>
    route.fulfill({ headers, json: { items: [{}] } }),
  );
  await openTab(page, "people");
  await getText(page, "The light went out").waitFor();
  await capture(page, "crash");
});
