import { randomUUID } from "expo-crypto";

import { getAdapters } from "@/adapters/adapters";
import {
  findUpload,
  type PhotoUpload,
  updateUpload,
  usePhotoUploadStore,
} from "@/stores/photoUploads.store";
import { useSessionStore } from "@/stores/session.store";

import { albumsApi } from "./albums.api";
import { ApiError } from "./errors";
import type { Photo } from "./generated/api";
import { encodePhoto } from "./photoFiles";

export function createUpload(gatheringId: string, sourceUri: string): PhotoUpload {
  const upload = {
    id: randomUUID(),
    gatheringId,
    sourceUri,
    jpegUri: null,
    progress: 0,
    error: null,
    abortController: new AbortController(),
  };
  usePhotoUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  return upload;
}

/** Aborts the request if it is running, and deletes the temporary files. */
export function removeUpload(id: string): void {
  const upload = findUpload(id);
  if (!upload) return;
  upload.abortController.abort();
  usePhotoUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((other) => other !== upload),
  }));
  const { files, crashReporter } = getAdapters();
  for (const uri of [upload.sourceUri, upload.jpegUri]) {
    if (uri) files.removeTemporaryFile(uri).catch(crashReporter.recordError);
  }
}

/** Makes one attempt. Resolves to null when the upload was removed before its request started. */
export async function sendUpload(id: string): Promise<Photo | null> {
  const upload = findUpload(id);
  if (!upload) return null;
  const { files } = getAdapters();
  const { signal } = upload.abortController;

  const jpegUri =
    upload.jpegUri ??
    (await encodePhoto(upload.sourceUri).catch(() => {
      throw new ApiError("invalid_photo");
    }));
  if (signal.aborted) {
    await files.removeTemporaryFile(jpegUri);
    return null;
  }
  updateUpload(id, { jpegUri, progress: 0 });

  const form = new FormData();
  await files.appendUpload(form, "file", { uri: jpegUri, name: "photo.jpg", type: "image/jpeg" });
  return albumsApi.uploadPhoto(upload.gatheringId, form, id, {
    signal,
    onUploadProgress: ({ progress = 0 }) => updateUpload(id, { progress }),
  });
}

// No upload may continue under another member's session.
useSessionStore.subscribe((session, previousSession) => {
  if (session.token === previousSession.token) return;
  for (const { id } of usePhotoUploadStore.getState().uploads) removeUpload(id);
});
