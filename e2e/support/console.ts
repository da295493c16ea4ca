import type { Page } from "@playwright/test";

import type { ApiClient } from "./api";

const MODERATOR_EMAIL = "moderator@example.com";

/** Signs in as the demo moderator with the keyboard alone, and ends on the queue. */
export async function signInToConsole(page: Page, api: ApiClient) {
  await page.goto(`${api.url}/console`);
  await page.getByLabel("Staff e-mail").fill(MODERATOR_EMAIL);
  await page.keyboard.press("Enter");
  await page.getByLabel("Code").waitFor();
  const [message = ""] = await api.listMessages(MODERATOR_EMAIL);
  await page.getByLabel("Code").fill(message.slice(0, 6));
  await page.keyboard.press("Enter");
  await page.getByRole("heading", { name: "Report queue" }).waitFor();
}

/** Starts and ends on the queue. `itemName` is a row's heading, such as "Profile · pascal". */
export async function suspendFromQueue(page: Page, itemName: string, message: string) {
  await page.getByRole("link", { name: `Suspend: ${itemName}` }).click();
  await page.getByLabel("Message to the member").fill(message);
  await page.getByRole("button", { name: "Suspend" }).click();
  await page.getByText("The member has been suspended.").waitFor();
}
