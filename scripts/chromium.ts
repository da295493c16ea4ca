import { execSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
      .toString()
      .trim(),
  args: [
    "--disable-gpu",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    "--autoplay-policy=no-user-gesture-required",
  ],
} satisfies LaunchOptions;
