import type {
  Interest,
  ListingContent,
  ListingKind,
  ListingResponseState,
  NewListing,
  RadiusKm,
} from "./generated/api";
import { request } from "./http";

export interface ListingSearch {
  kind: ListingKind;
  geohash: string;
  radiusKm: RadiusKm;
  interests: Interest[];
}

export const listingsApi = {
  list: (search: ListingSearch, cursor?: string) =>
    request("get", "/listings", { query: { ...search, cursor } }),
  listOwn: (cursor?: string) => request("get", "/me/listings", { query: { cursor } }),
  get: (id: string) => request("get", "/listings/{listing_id}", { path: { listing_id: id } }),
  create: (body: NewListing, idempotencyKey: string) =>
    request("post", "/listings", { body, header: { "idempotency-key": idempotencyKey } }),
  update: (id: string, body: ListingContent) =>
    request("put", "/listings/{listing_id}", { path: { listing_id: id }, body }),
  delete: (id: string) => request("delete", "/listings/{listing_id}", { path: { listing_id: id } }),
  pause: (id: string) =>
    request("post", "/listings/{listing_id}/pause", { path: { listing_id: id } }),
  resume: (id: string) =>
    request("post", "/listings/{listing_id}/resume", { path: { listing_id: id } }),
  renew: (id: string) =>
    request("post", "/listings/{listing_id}/renew", { path: { listing_id: id } }),
  sendResponse: (id: string, text: string) =>
    request("put", "/listings/{listing_id}/response", { path: { listing_id: id }, body: { text } }),
  listResponses: (state: ListingResponseState, cursor?: string) =>
    request("get", "/listing-responses", { query: { state, cursor } }),
  countPendingResponses: () => request("get", "/listing-responses/pending-count", {}),
  acceptResponse: (id: string) =>
    request("post", "/listing-responses/{response_id}/accept", { path: { response_id: id } }),
  ignoreResponse: (id: string) =>
    request("post", "/listing-responses/{response_id}/ignore", { path: { response_id: id } }),
};
