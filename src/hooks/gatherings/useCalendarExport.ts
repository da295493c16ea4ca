import { useMutation } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";
import { ApiError } from "@/services/errors";
import { getApiUrl, getAuthHeaders } from "@/services/http";

const CALENDAR_FILE_NAME = "gathering.ics";

async function shareCalendarFile(id: string): Promise<void> {
  const { files } = getAdapters();
  const url = getApiUrl(`/gatherings/${id}/calendar.ics`);
  try {
    await files.download(url, getAuthHeaders(), CALENDAR_FILE_NAME);
  } catch {
    throw new ApiError("network");
  }
  await files.share(CALENDAR_FILE_NAME, "text/calendar");
}

export function useCalendarExport(id: string) {
  return useMutation({ mutationFn: () => shareCalendarFile(id), meta: { skipsRefetch: true } });
}

/** The file contains an address. It cannot go right after sharing: Android may read it later. */
export function removeCalendarFile(): void {
  const { files, crashReporter } = getAdapters();
  files.removeDownload(CALENDAR_FILE_NAME).catch(crashReporter.recordError);
}
