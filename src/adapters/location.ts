export interface Coordinates {
  lat: number;
  lng: number;
}

/** "approximate" is kilometre-scale. "blocked" can only be changed in the system's settings. */
export type LocationPermission = "undetermined" | "precise" | "approximate" | "blocked";

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when location services are off or no fix is available. */
  getPosition: () => Promise<Coordinates>;
}
