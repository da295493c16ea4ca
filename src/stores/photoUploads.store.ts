import { create } from "zustand";

export interface PhotoUpload {
  /** Also the request's idempotency key. */
  id: string;
  gatheringId: string;
  sourceUri: string;
  /** Set once the photo is encoded, so that a retry sends the same file. */
  jpegUri: string | null;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  abortController: AbortController;
}

/** Uploads that are waiting, running or failed, oldest first. They outlive the album's screen. */
export const usePhotoUploadStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

export function findUpload(id: string): PhotoUpload | undefined {
  return usePhotoUploadStore.getState().uploads.find((upload) => upload.id === id);
}

export function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
  usePhotoUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}
