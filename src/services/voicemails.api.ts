import { getAdapters } from "@/adapters/adapters";

import { request } from "./http";
import { UPLOAD_TIMEOUT_MS } from "./upload";

export const voicemailsApi = {
  listMissedCalls: (cursor?: string) => request("get", "/missed-calls", { query: { cursor } }),
  deleteMissedCall: (callId: string) =>
    request("delete", "/missed-calls/{call_id}", { path: { call_id: callId } }),
  countUnheard: () => request("get", "/voicemails/unheard-count", {}),
  markHeard: (id: string) =>
    request("post", "/voicemails/{voicemail_id}/heard", { path: { voicemail_id: id } }),
  async upload(callId: string, uri: string, idempotencyKey: string) {
    const body = new FormData();
    body.append("callId", callId);
    await getAdapters().files.appendUpload(body, "audio", {
      uri,
      name: "voicemail.m4a",
      type: "audio/mp4",
    });
    await request("post", "/voicemails", {
      body,
      header: { "idempotency-key": idempotencyKey },
      timeout: UPLOAD_TIMEOUT_MS,
    });
  },
};
