import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import { shouldRetryUpload } from "@/services/upload";
import { removeVoicemailDownloadsExcept } from "@/services/voicemailDownloads";
import { voicemailsApi } from "@/services/voicemails.api";

import type { Recording } from "./useVoicemailRecorder";
import { usePagedQuery } from "../usePagedQuery";

export function useMissedCalls() {
  return usePagedQuery({
    queryKey: ["missed-calls"],
    fetchPage: voicemailsApi.listMissedCalls,
    isPersisted: true,
  });
}

/** Removes the download of each voicemail that has left the list, because it is deleted or hidden. */
export function useVoicemailDownloadCleanup(): void {
  const { data: calls } = useMissedCalls();

  useEffect(() => {
    if (!calls) return;
    const listedIds = calls.flatMap(({ voicemail }) => (voicemail ? [voicemail.id] : []));
    removeVoicemailDownloadsExcept(listedIds).catch(getAdapters().crashReporter.recordError);
  }, [calls]);
}

export function useDeleteMissedCall() {
  return useMutation({ mutationFn: voicemailsApi.deleteMissedCall });
}

export function useMarkVoicemailHeard() {
  return useMutation({
    mutationFn: voicemailsApi.markHeard,
    // Offline, the mutation waits for the network. A failure only leaves the unheard mark.
    networkMode: "online",
    meta: { showsErrorInline: true },
  });
}

export function useUploadVoicemail(callId: string) {
  return useMutation({
    mutationFn: ({ uri, id }: Recording) => voicemailsApi.upload(callId, uri, id),
    retry: shouldRetryUpload,
    meta: { showsErrorInline: true },
  });
}
