import type {
  Account,
  GatheringDetail,
  Locality,
  OwnProfile,
  Venue,
} from "@/services/generated/api";

export const KREUZBERG: Locality = {
  id: 2884161,
  name: "Kreuzberg",
  region: "State of Berlin",
  country: "Germany",
  lat: 52.4997,
  lng: 13.4034,
  timeZone: "Europe/Berlin",
  emergencyNumber: "112",
};

export function createProfile(overrides?: Partial<OwnProfile>): OwnProfile {
  return {
    id: "wren-id",
    alias: "wren",
    bio: "Reads on trams.",
    interests: ["books", "hiking", "film"],
    publicInterests: ["books", "hiking"],
    identifier: "wren@example.com",
    timeZone: "Europe/Berlin",
    callMode: "anytime",
    status: "active",
    warningReason: null,
    suspensionReason: null,
    purgeAt: null,
    ...overrides,
  };
}

export function createAccount(profile?: Partial<OwnProfile>): Account {
  return {
    profile: createProfile(profile),
    supportEmail: "support@example.com",
    serverTime: new Date().toISOString(),
  };
}

export function createVenue(overrides?: Partial<Venue>): Venue {
  return {
    address: "Graefestraße 71",
    arrivalInstructions: "",
    pin: null,
    locality: KREUZBERG,
    ...overrides,
  };
}

export function createGathering(overrides?: Partial<GatheringDetail>): GatheringDetail {
  return {
    id: "soup",
    host: { id: "marigold-id", alias: "marigold", publicInterests: ["cooking", "wine"] },
    isHost: false,
    inviteState: null,
    title: "Soup night",
    type: "dinner",
    description: "One big pot.",
    startAt: "2099-07-10T17:00:00Z",
    endAt: "2099-07-10T20:00:00Z",
    timeZone: "Europe/Berlin",
    neighbourhood: "Kreuzberg",
    capacity: 4,
    availableSeatCount: 3,
    rules: ["Phones in the basket"],
    rulesVersion: 1,
    phonesAwaySuggested: true,
    visibility: "public",
    state: "open",
    venue: null,
    pendingRequestCount: 0,
    isInvited: false,
    hasSeatSubscription: false,
    needsRulesAcceptance: false,
    ...overrides,
  };
}
