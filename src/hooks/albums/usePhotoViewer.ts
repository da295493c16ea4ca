import { useEffect, useState } from "react";

import { isAccessError } from "@/services/errors";

import { useAlbumPhotos, useAlbumSummary, useDeletePhoto } from "./useAlbum";

/** The next page is requested when fewer photos than this remain. */
const PREFETCH_PHOTO_COUNT = 5;

/** Tracks the shown photo, and loads the pages ahead of it. `photo` is undefined once it is gone. */
export function usePhotoViewer(gatheringId: string, initialPhotoId: string) {
  const { data, error, hasNextPage, isFetching, isPending, fetchNextPage } =
    useAlbumPhotos(gatheringId);
  const photoCount = useAlbumSummary(gatheringId).data?.photoCount ?? 0;
  const deletion = useDeletePhoto(gatheringId);
  // An id, not an index: new photos are inserted at the start while the viewer is open.
  const [photoId, setPhotoId] = useState(initialPhotoId);

  const photos = isAccessError(error) ? [] : (data ?? []);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  // A missing photo may only have been pushed past the loaded pages by newer ones.
  const isNearEnd = !photo || photos.length - index <= PREFETCH_PHOTO_COUNT;
  const shouldLoadMore = hasNextPage && isNearEnd && !isFetching && !error && !deletion.isSuccess;

  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, fetchNextPage]);

  return {
    photos,
    photo,
    index,
    totalCount: Math.max(photoCount, photos.length),
    isLoading: isPending,
    deletion,
    showPhotoAt: (nextIndex: number) => setPhotoId(photos[nextIndex]?.id ?? photoId),
  };
}
