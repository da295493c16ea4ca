import { expect, type Page } from "@playwright/test";

import type { ApiClient } from "./api";

type Name = string | RegExp;
type AgendaSection = "going" | "hosting" | "past";

/** A string matches a whole name. While a sheet is open, only its buttons are found. */
export function getButton(page: Page, name: Name) {
  const scope = page.getByRole("dialog").or(page.locator("body:not(:has([role=dialog]))"));
  return scope.getByRole("button", { name, exact: true });
}

export function getText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function pressButton(page: Page, name: Name) {
  return getButton(page, name).click();
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

/** Opens a bottom tab or an underlined tab. Its name may end with a badge count. */
export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}(, \\d+)?$`) }).click();
}

/** Opens a gathering from the list on screen, scrolling until its row is mounted. */
export async function openGathering(page: Page, title: string) {
  const row = getButton(page, new RegExp(`^${title}, `));
  await getButton(page, /, .*\d\d:\d\d/)
    .first()
    .waitFor();
  await expect(async () => {
    if (!(await row.isVisible())) {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 400);
    }
    await row.click({ timeout: 2000 });
  }).toPass({ intervals: [100], timeout: 60_000 });
}

export async function openFromAgenda(page: Page, section: AgendaSection, title: string) {
  await openTab(page, "plans");
  await openTab(page, section);
  await openGathering(page, title);
}

export async function signInWithCode(page: Page, api: ApiClient, identifier: string) {
  await fillField(page, "E-mail or phone", identifier);
  await pressButton(page, "Send me a code");
  await expect(getText(page, "Check your messages")).toBeVisible();
  const [message = ""] = await api.listMessages(identifier);
  await fillField(page, "Code", message.slice(0, 6));
}

export async function enterBirthDate(page: Page, birthDate: string) {
  await fillField(page, "Date of birth", birthDate);
  await pressButton(page, "Continue");
  await pressButton(page, "Yes, that’s right");
}

export async function signUp(page: Page, api: ApiClient, alias: string) {
  await signInWithCode(page, api, `${alias}@example.com`);
  await enterBirthDate(page, "1990-05-17");
  await fillField(page, "Alias", alias);
  for (const name of ["books", "tea", "I accept the terms and community rules"]) {
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await pressButton(page, "Open the paper");
}

export async function acceptRulesAndRequest(page: Page) {
  await page.getByRole("checkbox", { name: "I accept the house rules" }).click();
  await pressButton(page, "Request invite");
  await expect(getText(page, "Request sent")).toBeVisible();
}
