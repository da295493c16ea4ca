import { getAdapters } from "@/adapters/adapters";
import { createPersistedStore } from "@/stores/persistence";

import { getApiUrl, getAuthHeaders } from "./http";

/** The file adapter cannot list files, so the downloaded voicemail ids are tracked here. */
const downloadStore = createPersistedStore<{ ids: string[] }>("voicemail-downloads", { ids: [] });

const getFileName = (id: string) => `voicemail-${id}.m4a`;

export function findVoicemailDownload(id: string): Promise<string | null> {
  return getAdapters().files.findDownload(getFileName(id));
}

export function downloadVoicemail(id: string): Promise<string> {
  downloadStore.setState(({ ids }) => ({ ids: [...new Set([...ids, id])] }));
  const url = getApiUrl(`/voicemails/${id}/audio`);
  return getAdapters().files.download(url, getAuthHeaders(), getFileName(id));
}

export async function removeVoicemailDownloadsExcept(keptIds: string[]): Promise<void> {
  for (const id of downloadStore.getState().ids) {
    if (keptIds.includes(id)) continue;
    await getAdapters().files.removeDownload(getFileName(id));
    downloadStore.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }
}
