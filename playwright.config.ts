import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: chromiumOptions, actionTimeout: 30_000 },
  projects: [
    { name: "journeys", testDir: "e2e/journeys" },
    // Visits the same states as "screenshots", and audits each one instead of saving it.
    { name: "@accessibility", testDir: "e2e/screenshots", timeout: 300_000 },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
});
