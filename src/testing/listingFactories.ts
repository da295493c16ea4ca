import type {
  ListingContent,
  OwnListing,
  PublicListing,
  ReceivedListingResponse,
} from "@/services/generated/api";

const CONTENT: ListingContent = {
  isGroup: false,
  headline: "Reads the last page first",
  body: "Night-shift baker, mornings free.",
  interests: ["books"],
};
const SUMMARY = { id: "baker", kind: "date", publishedAt: "2020-01-10T12:00:00Z" } as const;

export function createListing(overrides?: Partial<PublicListing>): PublicListing {
  return {
    ...CONTENT,
    ...SUMMARY,
    owner: { id: "juniper-id", alias: "juniper", publicInterests: ["books", "baking"] },
    isOwner: false,
    sentResponse: null,
    ...overrides,
  };
}

export function createOwnListing(overrides?: Partial<OwnListing>): OwnListing {
  return {
    ...CONTENT,
    ...SUMMARY,
    state: "active",
    expiresAt: "2099-02-09T12:00:00Z",
    pendingResponseCount: 0,
    ...overrides,
  };
}

export function createReceivedResponse(): ReceivedListingResponse {
  return {
    id: "from-esme",
    listingId: SUMMARY.id,
    listingHeadline: CONTENT.headline,
    sender: {
      id: "esme-id",
      alias: "esme",
      bio: "I stay for the credits.",
      interests: ["film", "art"],
      publicInterests: ["film", "art"],
    },
    text: "What were you reading?",
    state: "pending",
    createdAt: "2020-01-11T12:00:00Z",
  };
}
