import { useMutation, useQuery } from "@tanstack/react-query";

import { albumsApi } from "@/services/albums.api";
import type { Photo } from "@/services/generated/api";

import { replaceCachedItem } from "../pagedCache";
import { usePagedQuery } from "../usePagedQuery";

const albumKeys = {
  summary: (gatheringId: string) => ["album", gatheringId, "summary"],
  photos: (gatheringId: string) => ["album", gatheringId, "photos"],
};

export function useAlbumSummary(gatheringId: string) {
  return useQuery({
    queryKey: albumKeys.summary(gatheringId),
    queryFn: () => albumsApi.get(gatheringId),
  });
}

export function useAlbumPhotos(gatheringId: string) {
  return usePagedQuery({
    queryKey: albumKeys.photos(gatheringId),
    fetchPage: (cursor) => albumsApi.listPhotos(gatheringId, cursor),
  });
}

/** Shows a change at once. A refetch reads every loaded page again, which is slow in a large album. */
export function prependCachedPhoto(gatheringId: string, photo: Photo): void {
  replaceCachedItem(albumKeys.photos(gatheringId), photo.id, photo);
}

export function useDeletePhoto(gatheringId: string) {
  return useMutation({
    mutationFn: (photoId: string) => albumsApi.deletePhoto(gatheringId, photoId),
    onSuccess: (_result, photoId) =>
      replaceCachedItem(albumKeys.photos(gatheringId), photoId, null),
  });
}
