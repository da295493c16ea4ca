import { useMutation } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";
import { getApiUrl } from "@/services/http";

/** Returns a function that opens one of the server's public pages, such as "/terms". */
export function useOpenWebPage(): (path: string) => void {
  return useMutation({
    mutationFn: (path: string) => getAdapters().system.openUrl(getApiUrl(path)),
    meta: { skipsRefetch: true },
  }).mutate;
}
