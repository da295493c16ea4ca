import type { Coordinates } from "@/adapters/location";

/** The demo data is around Kreuzberg. London has none. */
export const POSITIONS = {
  Kreuzberg: { lat: 52.4997, lng: 13.4034 },
  "Kreuzberg, next cell": { lat: 52.4997, lng: 13.4144 },
  Potsdam: { lat: 52.3989, lng: 13.0657 },
  London: { lat: 51.5085, lng: -0.1257 },
} satisfies Record<string, Coordinates>;
