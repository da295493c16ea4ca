/** The simulated phone: its browser context, its storage and its network. */
import { type Browser, expect, type Page } from "@playwright/test";

import { getText } from "./actions";
import type { ApiClient } from "./api";
import { TIME_ZONE } from "./time";
import type { PreviewState } from "../../dev/previewState";

/** Returns a blank page with its own storage: signed in as the demo member `alias`, or signed out. */
export async function createDevicePage(
  browser: Browser,
  api: ApiClient,
  alias?: string,
  device?: Partial<PreviewState>,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: TIME_ZONE,
    reducedMotion: "reduce",
  });
  const storage = {
    preview: JSON.stringify({ state: { apiUrl: api.url, ...device }, version: 0 }),
    ...(alias && { "session-token": (await api.signIn(alias)).token }),
  };
  await context.addInitScript((entries) => {
    if (!sessionStorage.getItem("preview")) Object.assign(sessionStorage, entries);
  }, storage);
  return context.newPage();
}

/** Returns what the dialer was given, which notifications are scheduled, and so on. */
export function readDevice(page: Page): Promise<PreviewState> {
  return page.evaluate(() => JSON.parse(sessionStorage.getItem("preview") ?? "").state);
}

/** The cache is written at most once a second. */
export function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction(
    (text) => sessionStorage.getItem("query-cache")?.includes(text),
    text,
  );
}

/** Restarts the app with the server out of reach. Returns the function that brings it back. */
export async function restartWithoutServer(page: Page, api: ApiClient) {
  let isReachable = false;
  await page.route(`${api.url}/**`, (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.reload();
  await expect(getText(page, /^Offline$/)).toBeVisible();
  return () => {
    isReachable = true;
  };
}
