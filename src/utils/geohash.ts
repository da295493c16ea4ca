import { encode } from "ngeohash";

import type { Coordinates } from "@/adapters/location";

const SEARCH_CELL_LENGTH = 6;

/** The most precise form in which the device's position leaves the phone. */
export function encodeSearchCell({ lat, lng }: Coordinates): string {
  return encode(lat, lng, SEARCH_CELL_LENGTH);
}
