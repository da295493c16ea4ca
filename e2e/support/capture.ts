import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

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

async function waitForIdle(page: Page) {
  await waitForLayout(page);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

/**
 * Icons take their colour from a React render, which follows the media query's `change` event.
 * That event is lost if the scheme changes while the page is still rendering a resize.
 */
async function applyColorScheme(page: Page, colorScheme: "light" | "dark") {
  await waitForIdle(page);
  await page.emulateMedia({ colorScheme });
  await waitForIdle(page);
}

async function saveScreenshots(page: Page, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await applyColorScheme(page, colorScheme);
    await page.screenshot({
      path: `screenshots/${colorScheme}-${width}/${name}.png`,
      style: ".dev-toggle { display: none }",
    });
  }
}

async function auditAccessibility(page: Page, name: string) {
  await waitForLayout(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(".dev-toggle")
    .options({ resultTypes: ["violations"] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(findings, name).toEqual([]);
}

function isAudit() {
  return test.info().project.name === "@accessibility";
}

/**
 * Saves the current state as `screenshots/<theme>-<width>/<name>.png`, in each theme and size.
 * In the accessibility project it runs axe on that state instead.
 */
export function capture(page: Page, name: string) {
  return isAudit() ? auditAccessibility(page, name) : saveScreenshots(page, name);
}

/** Like `capture`, and also saves the page at a laptop's width, at which staff mostly work. */
export async function captureWithDesktop(page: Page, name: string) {
  await capture(page, name);
  if (isAudit()) return;
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.screenshot({ path: `screenshots/light-1200/${name}.png`, fullPage: true });
}
