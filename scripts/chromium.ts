import { execSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

/** In order of preference. The headless shell needs about a quarter less CPU. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromium(): string {
  const command = EXECUTABLE_NAMES.map((name) => `command -v ${name}`).join(" || ");
  return execSync(command, { encoding: "utf8" }).trim();
}

export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    "--disable-gpu",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    "--autoplay-policy=no-user-gesture-required",
  ],
} satisfies LaunchOptions;
