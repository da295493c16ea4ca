import type { Page } from "@playwright/test";

const VARIANTS = [
  { colorScheme: "dark", width: 320, height: 568 },
  { colorScheme: "light", width: 320, height: 568 },
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "light", width: 390, height: 844 },
] as const;

/** Lets a resize be measured and laid out, which takes a list several frames. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
  });
}

/** Saves the current state as `screenshots/<theme>-<width>/<name>.png`, in each theme and size. */
export async function capture(page: Page, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    await page.screenshot({
      path: `screenshots/${colorScheme}-${width}/${name}.png`,
      style: ".dev-toggle { display: none }",
    });
  }
}
