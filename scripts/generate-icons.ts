/** Draws the app icon, and the lamp of the splash screen and of Android's adaptive icon. */
import { chromium } from "@playwright/test";

import { LAMP_FLAME_PATH, LAMP_FRAME_PATH } from "@/components/art/lampPaths";
import { artColors } from "@/theme/tokens";

import { chromiumOptions } from "./chromium";

const SIZE = 1024;
const { cream, forest, gold } = artColors;

/** `margin` is in the lamp's own units, of which it is 24 wide. */
function drawLamp(margin: number, background: string): string {
  const side = 24 + 2 * margin;
  return `<body style="margin: 0; background: ${background}">
    <svg width="${SIZE}" height="${SIZE}" viewBox="${-margin} ${-margin} ${side} ${side}" style="display: block">
      <radialGradient id="glow"><stop stop-color="${gold}" stop-opacity=".6"/><stop offset="1" stop-color="${gold}" stop-opacity="0"/></radialGradient>
      <circle cx="12" cy="13.5" r="15" fill="url(#glow)"/>
      <path d="${LAMP_FRAME_PATH}" fill="none" stroke="${cream}" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${LAMP_FLAME_PATH}" fill="${gold}"/>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  await page.setContent(drawLamp(4, forest));
  await page.screenshot({ path: "assets/icon.png" });
  await page.setContent(drawLamp(10, "transparent"));
  await page.screenshot({ path: "assets/lamp.png", omitBackground: true });
  await browser.close();
}

void generateIcons();
