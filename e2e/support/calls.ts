import { expect, type Page } from "@playwright/test";

import { openTab, pressButton } from "./actions";

export async function dialConnection(page: Page, alias: string) {
  await page.context().grantPermissions(["microphone"]);
  await openTab(page, "people");
  await pressButton(page, `Call ${alias}`);
}

export async function startCall(caller: Page, callee: Page, calleeAlias: string) {
  await dialConnection(caller, calleeAlias);
  await pressButton(callee, "Answer");
  for (const page of [caller, callee]) await expect(getCallTimer(page)).toBeVisible();
}

export function getCallTimer(page: Page) {
  return page.getByRole("timer");
}

export function toggleMute(page: Page) {
  return page.getByRole("switch", { name: "Mute" }).click();
}
