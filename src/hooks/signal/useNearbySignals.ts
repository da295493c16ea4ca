import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { replaceCachedItem } from "@/hooks/pagedCache";
import type { NearbySignal } from "@/services/generated/api";
import { signalsApi } from "@/services/signals.api";

import { readDeviceCell } from "./useOwnSignal";
import { flattenPages } from "../usePagedQuery";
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
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => signalsApi.listNearby(geohash, pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<NearbySignal>,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
