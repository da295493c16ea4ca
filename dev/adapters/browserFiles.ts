import type { FileAdapter } from "@/adapters/files";

import { recordSystemAction } from "../previewState";

function getCacheName(): string {
  const name = sessionStorage.getItem("download-cache") ?? crypto.randomUUID();
  sessionStorage.setItem("download-cache", name);
  return name;
}

const openCache = () => caches.open(getCacheName());

async function findDownload(fileName: string): Promise<string | null> {
  const response = await (await openCache()).match(`/${fileName}`);
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export const browserFiles: FileAdapter = {
  async download(url, headers, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    await (await openCache()).put(`/${fileName}`, response.clone());
    return URL.createObjectURL(await response.blob());
  },
  findDownload,
  async removeDownload(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
  async removeAllDownloads() {
    await caches.delete(getCacheName());
  },
  async removeTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
  async share(fileName) {
    const href = await findDownload(fileName);
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    await recordSystemAction(`Share file: ${fileName}`);
  },
  async appendUpload(form, field, { uri, name }) {
    form.append(field, await (await fetch(uri)).blob(), name);
  },
};
