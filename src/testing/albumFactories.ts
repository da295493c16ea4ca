import type { Photo } from "@/services/generated/api";

export function createPhoto(id: string, overrides?: Partial<Photo>): Photo {
  return {
    id,
    uploader: { id: "otto-id", alias: "otto", publicInterests: ["hiking", "film"] },
    isOwn: false,
    canDelete: false,
    imageUrl: `/albums/soup/photos/${id}/image`,
    thumbnailUrl: `/albums/soup/photos/${id}/thumbnail`,
    createdAt: "2027-01-14T20:00:00Z",
    ...overrides,
  };
}
