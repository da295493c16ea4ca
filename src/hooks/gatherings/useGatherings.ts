import { useQuery } from "@tanstack/react-query";

import { gatheringsApi } from "@/services/gatherings.api";
import type {
  AgendaSection,
  GatheringDetail,
  PublicGathering,
  RadiusKm,
} from "@/services/generated/api";

import { findCachedItem } from "../pagedCache";
import { usePagedQuery } from "../usePagedQuery";

const gatheringKeys = {
  feeds: ["feed"],
  feed: (geohash: string, radiusKm: RadiusKm) => ["feed", geohash, radiusKm],
  agendas: ["agenda"],
  agenda: (section: AgendaSection) => ["agenda", section],
  detail: (id: string) => ["gathering", id],
  guests: (id: string, isSeated: boolean) => ["gathering", id, "guests", isSeated],
};

export function useFeed(geohash: string, radiusKm: RadiusKm) {
  return usePagedQuery({
    queryKey: gatheringKeys.feed(geohash, radiusKm),
    fetchPage: (cursor) => gatheringsApi.listFeed(geohash, radiusKm, cursor),
    isPersisted: true,
  });
}

/** The only query that stores addresses, so each leaves the device when its seat does. */
export function useAgenda(section: AgendaSection) {
  return usePagedQuery({
    queryKey: gatheringKeys.agenda(section),
    fetchPage: (cursor) => gatheringsApi.listAgenda(section, cursor),
    isPersisted: section !== "past",
  });
}

function findCachedGathering(id: string): GatheringDetail | undefined {
  const fromFeed = findCachedItem<PublicGathering>(gatheringKeys.feeds, id);
  return (
    findCachedItem<GatheringDetail>(gatheringKeys.agendas, id) ??
    (fromFeed && {
      ...fromFeed,
      venue: null,
      pendingRequestCount: 0,
      isInvited: false,
      hasSeatSubscription: false,
      needsRulesAcceptance: false,
    })
  );
}

/** Starts from a list's copy, so that it opens at once and offline. */
export function useGathering(id: string) {
  return useQuery({
    queryKey: gatheringKeys.detail(id),
    queryFn: () => gatheringsApi.get(id),
    initialData: () => findCachedGathering(id),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useGuests(id: string, isSeated: boolean) {
  return usePagedQuery({
    queryKey: gatheringKeys.guests(id, isSeated),
    fetchPage: (cursor) => gatheringsApi.listGuests(id, isSeated, cursor),
  });
}
