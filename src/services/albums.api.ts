import type { AxiosRequestConfig } from "axios";

import { request } from "./http";
import { UPLOAD_TIMEOUT_MS } from "./upload";

export const albumsApi = {
  get: (id: string) => request("get", "/albums/{gathering_id}", { path: { gathering_id: id } }),
  listPhotos: (id: string, cursor?: string) =>
    request("get", "/albums/{gathering_id}/photos", {
      path: { gathering_id: id },
      query: { cursor, limit: 50 },
    }),
  uploadPhoto: (
    id: string,
    body: FormData,
    idempotencyKey: string,
    options: Pick<AxiosRequestConfig, "signal" | "onUploadProgress">,
  ) =>
    request("post", "/albums/{gathering_id}/photos", {
      path: { gathering_id: id },
      header: { "idempotency-key": idempotencyKey },
      body,
      timeout: UPLOAD_TIMEOUT_MS,
      ...options,
    }),
  deletePhoto: (id: string, photoId: string) =>
    request("delete", "/albums/{gathering_id}/photos/{photo_id}", {
      path: { gathering_id: id, photo_id: photoId },
    }),
  getSelections: (id: string) =>
    request("get", "/gatherings/{gathering_id}/selections", { path: { gathering_id: id } }),
  setOptIn: (id: string, isOptedIn: boolean) =>
    request(isOptedIn ? "put" : "delete", "/gatherings/{gathering_id}/selection-opt-in", {
      path: { gathering_id: id },
    }),
  setSelection: (id: string, userId: string, isSelected: boolean) =>
    request(isSelected ? "put" : "delete", "/gatherings/{gathering_id}/selections/{user_id}", {
      path: { gathering_id: id, user_id: userId },
    }),
};
