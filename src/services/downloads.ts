import { getAdapters } from "@/adapters/adapters";

import { ApiError } from "./errors";
import { getApiUrl, getAuthHeaders } from "./http";

/** Downloads `path` from the API and opens the share sheet with the file. */
export async function shareDownload(
  path: string,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const { files } = getAdapters();
  try {
    await files.download(getApiUrl(path), getAuthHeaders(), fileName);
  } catch {
    throw new ApiError("network");
  }
  await files.share(fileName, mimeType);
}
