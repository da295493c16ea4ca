import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import type { ListingContent, NewListing } from "@/services/generated/api";
import { listingsApi } from "@/services/listings.api";
import { showToast } from "@/stores/toast.store";

import { useIdempotencyKey } from "../useIdempotencyKey";

export type ListingAction = "pause" | "resume" | "renew" | "delete";

export function useCreateListing() {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (listing: NewListing) => listingsApi.create(listing, getIdempotencyKey(listing)),
    meta: { showsErrorInline: true },
  });
}

export function useUpdateListing(id: string) {
  return useMutation({
    mutationFn: (content: ListingContent) => listingsApi.update(id, content),
    meta: { showsErrorInline: true },
  });
}

export function useListingAction(id: string) {
  return useMutation({
    mutationFn: (action: ListingAction) => listingsApi[action](id),
    onSuccess: (_result, action) => showToast(t(`listings.own.completed.${action}`)),
  });
}

export function useSendResponse(listingId: string) {
  return useMutation({
    mutationFn: (text: string) => listingsApi.sendResponse(listingId, text),
    meta: { showsErrorInline: true },
  });
}

/** `onAccepted` still runs if a refetch has already unmounted the response's card. */
export function useAcceptResponse(id: string, onAccepted: (connectionId: string) => void) {
  return useMutation({
    mutationFn: () => listingsApi.acceptResponse(id),
    onSuccess: ({ connectionId }) => onAccepted(connectionId),
  });
}

export function useIgnoreResponse(id: string) {
  return useMutation({
    mutationFn: () => listingsApi.ignoreResponse(id),
    onSuccess: () => showToast(t("listings.responses.ignored")),
  });
}
