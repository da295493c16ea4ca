import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { replaceCachedItem } from "@/hooks/pagedCache";
import { signalsApi } from "@/services/signals.api";

import { readDeviceCell } from "./useOwnSignal";
import { usePagedQuery } from "../usePagedQuery";
import { useSocketEvent } from "../useSocketEvent";

/** Well below the ten minutes for which a lookup subscribes the app to `signal:nearby`. */
const REFRESH_INTERVAL_MS = 60_000;

/** Follows the device while the screen is focused. `data` is null when there is no position. */
export function useDeviceCell() {
  return useQuery({
    queryKey: ["device-cell"],
    queryFn: readDeviceCell,
    enabled: useIsFocused(),
    networkMode: "always",
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Reads the list while the screen is focused, and applies each `signal:nearby` change to it. */
export function useNearbySignals(geohash: string) {
  const queryKey = ["nearby-signals", geohash];
  useSocketEvent("signal:nearby", ({ signalId, signal }) =>
    replaceCachedItem(queryKey, signalId, signal),
  );
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor) => signalsApi.listNearby(geohash, cursor),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
