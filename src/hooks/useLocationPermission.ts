import { useQuery } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";
import type { LocationPermission } from "@/adapters/location";

/** Undefined until read. It is read again after each mutation, and on returning to the app. */
export function useLocationPermission(): LocationPermission | undefined {
  return useQuery({
    queryKey: ["location-permission"],
    queryFn: () => getAdapters().location.getPermission(),
    networkMode: "always",
    staleTime: 0,
  }).data;
}
