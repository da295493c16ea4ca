import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { gatheringsApi } from "@/services/gatherings.api";

import { useIdempotencyKey } from "../useIdempotencyKey";
import { usePagedQuery } from "../usePagedQuery";

/** Never persisted, because an announcement may contain the address. */
export function useAnnouncements(id: string) {
  return usePagedQuery({
    queryKey: ["gathering", id, "announcements"],
    fetchPage: (cursor) => gatheringsApi.listAnnouncements(id, cursor),
  });
}

export function useCreateAnnouncement(id: string) {
  const getIdempotencyKey = useIdempotencyKey();
  // The form outlives a submission, and the host may send the same text again.
  const [sentCount, setSentCount] = useState(0);
  return useMutation({
    mutationFn: (body: string) =>
      gatheringsApi.createAnnouncement(id, body, getIdempotencyKey({ body, sentCount })),
    onSuccess: () => setSentCount(sentCount + 1),
    meta: { showsErrorInline: true },
  });
}
