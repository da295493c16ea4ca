import { useQuery } from "@tanstack/react-query";

import type { ListingResponseState, PublicListing } from "@/services/generated/api";
import { listingsApi, type ListingSearch } from "@/services/listings.api";

import { findCachedItem } from "../pagedCache";
import { usePagedQuery } from "../usePagedQuery";

const listingKeys = {
  searches: ["listings"],
  search: (search: ListingSearch) => ["listings", search],
  own: ["own-listings"],
  detail: (id: string) => ["listing", id],
  responses: (state: ListingResponseState) => ["listing-responses", state],
};

/** Only the unfiltered list is kept for offline reading. */
export function useListings(search: ListingSearch) {
  return usePagedQuery({
    queryKey: listingKeys.search(search),
    fetchPage: (cursor) => listingsApi.list(search, cursor),
    isPersisted: search.interests.length === 0,
  });
}

/** Starts from a list's copy, so that it opens at once and offline. */
export function useListing(id: string) {
  return useQuery({
    queryKey: listingKeys.detail(id),
    queryFn: () => listingsApi.get(id),
    initialData: () => findCachedItem<PublicListing>(listingKeys.searches, id),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useOwnListings() {
  return usePagedQuery({
    queryKey: listingKeys.own,
    fetchPage: listingsApi.listOwn,
    isPersisted: true,
  });
}

export function useListingResponses(state: ListingResponseState) {
  return usePagedQuery({
    queryKey: listingKeys.responses(state),
    fetchPage: (cursor) => listingsApi.listResponses(state, cursor),
  });
}
