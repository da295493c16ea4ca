import { type InfiniteData, useMutation, useQuery } from "@tanstack/react-query";

import { albumsApi } from "@/services/albums.api";
import type { Photo } from "@/services/generated/api";
import { queryClient } from "@/services/queryClient";

import { type Page, usePagedQuery } from "../usePagedQuery";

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
function updateCachedPages(
  gatheringId: string,
  transform: (photos: Photo[], pageIndex: number) => Photo[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Photo>>>(
    albumKeys.photos(gatheringId),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: transform(page.items, index) })),
      },
  );
}

export function prependCachedPhoto(gatheringId: string, photo: Photo): void {
  updateCachedPages(gatheringId, (photos, pageIndex) => {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    return pageIndex === 0 ? [photo, ...otherPhotos] : otherPhotos;
  });
}

export function useDeletePhoto(gatheringId: string) {
  return useMutation({
    mutationFn: (photoId: string) => albumsApi.deletePhoto(gatheringId, photoId),
    onSuccess: (_result, photoId) =>
      updateCachedPages(gatheringId, (photos) => photos.filter(({ id }) => id !== photoId)),
  });
}
