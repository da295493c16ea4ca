import type { Page } from "@playwright/test";

import { openFromAgenda, openTab, pressButton } from "./actions";

export async function openPastAlbum(page: Page, title: string) {
  await openTab(page, "plans");
  await openTab(page, "past");
  await pressButton(page, `Album of ${title}`);
}

export async function openAttendeeSelection(page: Page, title: string) {
  await openFromAgenda(page, "past", title);
  await pressButton(page, /^Stay in touch/);
}

/** Presses "Add photos", and picks a file for each of `contents`. */
export async function pickPhotos(page: Page, contents: Buffer[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Add photos"),
  ]);
  await fileChooser.setFiles(
    contents.map((buffer, index) => ({ name: `${index}.png`, mimeType: "image/png", buffer })),
  );
}

export async function drawPng(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      canvas.getContext("2d")?.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
}
