import { expect, type Page } from "@playwright/test";

import { getText, openTab } from "./actions";

export function getSignalSwitch(page: Page) {
  return page.getByRole("switch", { name: "Your light" });
}

/** Waits for the demo signals, and so for the subscription to changes. */
export async function openSignalTab(page: Page) {
  await openTab(page, "signal");
  await expect(getText(page, /^\d+ nearby$/)).toBeVisible();
}

export async function switchSignalOn(page: Page) {
  await getSignalSwitch(page).click();
  await expect(getSignalSwitch(page)).toBeChecked();
}
