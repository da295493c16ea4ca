import type { ListingKind } from "@/services/generated/api";

export type ListingParams = {
  Listing: { listingId: string };
  ListingComposer: { kind: ListingKind };
  ListingEditor: { listingId: string };
  ListingResponse: { listingId: string };
  MyListings: undefined;
};
