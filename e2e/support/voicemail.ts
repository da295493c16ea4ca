import { expect, type Page } from "@playwright/test";

import { getButton, getText, openTab, pressButton } from "./actions";
import type { ApiClient } from "./api";
import { dialConnection } from "./calls";

const RING_TIMEOUT_SECONDS = 30;

export async function openAnsweringMachine(page: Page) {
  await openTab(page, "people");
  await openTab(page, "answering machine");
  await getText(page, "How calls reach you").waitFor();
}

/** Calls `alias`, lets the call ring out, and opens the recorder. */
export async function openRecorderAfterMissedCall(page: Page, api: ApiClient, alias: string) {
  await dialConnection(page, alias);
  await getText(page, "Calling…").waitFor();
  // The screen can show "Calling…" before the server has stored the call.
  await expect(async () => {
    await api.advanceClock(RING_TIMEOUT_SECONDS);
    await expect(getButton(page, "Leave message")).toBeVisible({ timeout: 2000 });
  }).toPass();
  await pressButton(page, "Leave message");
}
