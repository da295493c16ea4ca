import { focusManager, keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import type { Coordinates, LocationPermission } from "@/adapters/location";
import type { Locality } from "@/services/generated/api";
import { localitiesApi } from "@/services/localities.api";
import { type Area, useAreaStore } from "@/stores/area.store";
import { encodeSearchCell } from "@/utils/geohash";

export const MIN_SEARCH_LENGTH = 2;

function isGranted(permission: LocationPermission): boolean {
  return permission === "precise" || permission === "approximate";
}

/** Asks for permission if needed. Resolves to null when it is refused or there is no fix. */
export async function requestPosition(): Promise<Coordinates | null> {
  const { location } = getAdapters();
  return isGranted(await location.requestPermission())
    ? location.getPosition().catch(() => null)
    : null;
}

async function resolveDeviceArea(position: Coordinates): Promise<Area> {
  const geohash = encodeSearchCell(position);
  return { geohash, locality: await localitiesApi.getNearest(geohash), source: "device" };
}

export function setTypedArea(locality: Locality): void {
  useAreaStore.setState({
    area: { geohash: encodeSearchCell(locality), locality, source: "typed" },
  });
}

/** The mutation's `data` is false when the device gave no position. */
export function useLocateArea() {
  return useMutation({
    async mutationFn() {
      const position = await requestPosition();
      if (position) useAreaStore.setState({ area: await resolveDeviceArea(position) });
      return position !== null;
    },
    meta: { showsErrorInline: true },
  });
}

async function followDevice(): Promise<void> {
  const { location } = getAdapters();
  const isTyped = () => useAreaStore.getState().area?.source === "typed";
  if (isTyped() || !isGranted(await location.getPermission())) return;
  const area = await resolveDeviceArea(await location.getPosition());
  if (!isTyped()) useAreaStore.setState({ area });
}

/**
 * Moves the area with the phone whenever the app comes to the foreground, unless it was typed.
 * A failure keeps the last area. Returns whether it is still looking.
 */
export function useDeviceAreaSync(): boolean {
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: followDevice,
    meta: { showsErrorInline: true, skipsRefetch: true },
  });

  useEffect(() => {
    mutate();
    return focusManager.subscribe((isFocused) => isFocused && mutate());
  }, [mutate]);

  return isIdle || isPending;
}

export function useLocalitySearch(query: string) {
  return useQuery({
    queryKey: ["localities", query],
    queryFn: () => localitiesApi.search(query),
    enabled: query.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    networkMode: "always",
    staleTime: "static",
  });
}
