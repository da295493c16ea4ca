import type { Locality, RadiusKm } from "@/services/generated/api";

import { createPersistedStore } from "./persistence";

export interface Area {
  geohash: string;
  locality: Locality;
  /** A typed area stays until it is changed. A device area follows the phone. */
  source: "device" | "typed";
}

interface AreaState {
  area: Area | null;
  radiusKm: RadiusKm;
}

export const useAreaStore = createPersistedStore<AreaState>("area", { area: null, radiusKm: 5 });
