import type { DialogAction } from "@/stores/dialog.store";

export interface ReportSubject {
  targetType:
    "user" | "listing" | "listingResponse" | "gathering" | "photo" | "voicemail" | "signal";
  targetId: string;
  /** The alias of the member behind the target. */
  alias: string;
}

/** Returns a function that opens the "Report" and "Block" menu, after any `leadingActions`. */
export function useReportMenu(): (subject: ReportSubject, leadingActions?: DialogAction[]) => void {
  return () => {};
}
