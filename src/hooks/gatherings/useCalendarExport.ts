import { useMutation } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";
import { shareDownload } from "@/services/downloads";

const CALENDAR_FILE_NAME = "gathering.ics";

export function useCalendarExport(id: string) {
  return useMutation({
    mutationFn: () =>
      shareDownload(`/gatherings/${id}/calendar.ics`, CALENDAR_FILE_NAME, "text/calendar"),
    meta: { skipsRefetch: true },
  });
}

/** The file contains an address. It cannot go right after sharing: Android may read it later. */
export function removeCalendarFile(): void {
  const { files, crashReporter } = getAdapters();
  files.removeDownload(CALENDAR_FILE_NAME).catch(crashReporter.recordError);
}
