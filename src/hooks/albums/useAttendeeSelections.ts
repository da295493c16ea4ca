import { useMutation, useQuery } from "@tanstack/react-query";

import { albumsApi } from "@/services/albums.api";

export function useAttendeeSelections(gatheringId: string) {
  return useQuery({
    queryKey: ["attendee-selections", gatheringId],
    queryFn: () => albumsApi.getSelections(gatheringId),
    staleTime: 0,
  });
}

export function useSetOptIn(gatheringId: string) {
  return useMutation({
    mutationFn: (isOptedIn: boolean) => albumsApi.setOptIn(gatheringId, isOptedIn),
  });
}

export function useSetSelection(gatheringId: string, userId: string) {
  return useMutation({
    mutationFn: (isSelected: boolean) => albumsApi.setSelection(gatheringId, userId, isSelected),
  });
}
