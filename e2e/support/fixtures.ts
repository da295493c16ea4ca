import { test as base, type BrowserContext, type Page } from "@playwright/test";

import { ApiClient } from "./api";
import { startApiServer, startPreviewServer } from "./servers";
import type { PreviewState } from "../../dev/previewState";

interface Fixtures {
  /** Each test has its own server, clock and demo data. */
  api: ApiClient;
  /** Opens a phone: signed in as the demo member `alias`, or signed out. */
  openApp: (alias?: string, device?: Partial<PreviewState>) => Promise<Page>;
}

export const test = base.extend<Fixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async api({}, provide, testInfo) {
    const server = await startApiServer(testInfo.parallelIndex);
    await provide(new ApiClient(server.url));
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) console.log(server.getLog());
  },

  async openApp({ browser, api, previewUrl }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (alias, device) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        reducedMotion: "reduce",
      });
      contexts.push(context);
      const storage = {
        preview: JSON.stringify({ state: { apiUrl: api.url, ...device }, version: 0 }),
        ...(alias && { "session-token": (await api.signIn(alias)).token }),
      };
      await context.addInitScript((entries) => {
        if (!sessionStorage.getItem("preview")) Object.assign(sessionStorage, entries);
      }, storage);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(previewUrl);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors[0]) throw pageErrors[0];
  },
});

export { expect } from "@playwright/test";
