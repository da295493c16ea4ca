import type { MissedCall } from "@/services/generated/api";
import { formatRelativeDay, formatTime } from "@/utils/dates";

import { useServerNow } from "../useServerNow";

/** Gives "Yesterday, 17:42". */
export function useCallTime({ startedAt }: MissedCall): string {
  return `${formatRelativeDay(startedAt, useServerNow())}, ${formatTime(startedAt)}`;
}
