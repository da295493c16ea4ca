import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { gatheringsApi } from "@/services/gatherings.api";

import { usePagedQuery } from "../usePagedQuery";

/** Never persisted, because an announcement may contain the address. */
export function useAnnouncements(id: string) {
  return usePagedQuery({
    queryKey: ["gathering", id, "announcements"],
    fetchPage: (cursor) => gatheringsApi.listAnnouncements(id, cursor),
  });
}

export function useCreateAnnouncement(id: string) {
  // The form outlives a submission, so each announcement needs a key of its own.
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  return useMutation({
    mutationFn: (body: string) => gatheringsApi.createAnnouncement(id, body, idempotencyKey),
    onSuccess: () => setIdempotencyKey(randomUUID()),
    meta: { showsErrorInline: true },
  });
}
