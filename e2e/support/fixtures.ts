import { test as base, type BrowserContext, type Page } from "@playwright/test";

import { ApiClient } from "./api";
import { createDevicePage } from "./device";
import { type ServerProcess, startApiServer, startPreviewServer } from "./servers";
import { START_TIME } from "./time";
import type { PreviewState } from "../../dev/previewState";

interface Fixtures {
  /** Each test starts with fresh demo data, at `START_TIME`. */
  api: ApiClient;
  /** Opens a phone: signed in as the demo member `alias`, or signed out. */
  openApp: (alias?: string, device?: Partial<PreviewState>) => Promise<Page>;
}

interface WorkerFixtures {
  previewUrl: string;
  apiServer: ServerProcess;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],

  apiServer: [
    async ({}, provide, workerInfo) => {
      const server = await startApiServer(workerInfo.parallelIndex);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async api({ apiServer }, provide, testInfo) {
    const api = new ApiClient(apiServer.url);
    await api.call("POST", "/dev/reset", { now: START_TIME });
    await provide(api);
    const log = apiServer.takeLog();
    if (testInfo.status !== testInfo.expectedStatus) console.log(log);
  },

  async openApp({ browser, api, previewUrl }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (alias, device) => {
      const page = await createDevicePage(browser, api, alias, device);
      contexts.push(page.context());
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(previewUrl);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors[0]) throw pageErrors[0];
  },
});

export { expect } from "@playwright/test";
