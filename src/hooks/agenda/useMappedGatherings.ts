import { useEffect, useMemo } from "react";

import type { Coordinates } from "@/adapters/location";
import type { AgendaSection, GatheringDetail, Venue } from "@/services/generated/api";

import { useAgenda } from "../gatherings/useGatherings";

export interface MappedGathering extends Coordinates {
  gathering: GatheringDetail;
  venue: Venue;
}

function useAllAgendaPages(section: AgendaSection) {
  const query = useAgenda(section);
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === "idle" && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);
  return query;
}

/** The server sends a `venue` only to the host and to approved guests. */
function locateGathering(gathering: GatheringDetail): MappedGathering[] {
  const { venue, state } = gathering;
  if (!venue || state === "cancelled") return [];
  const { lat, lng } = venue.pin ?? venue.locality;
  return [{ gathering, venue, lat, lng }];
}

function compareByStart(first: MappedGathering, second: MappedGathering): number {
  return Date.parse(first.gathering.startAt) - Date.parse(second.gathering.startAt);
}

/** Joins the member's approved and hosted gatherings into one query result, soonest first. */
export function useMappedGatherings() {
  const going = useAllAgendaPages("going");
  const hosting = useAllAgendaPages("hosting");
  const data = useMemo(
    () =>
      going.data &&
      hosting.data &&
      [...going.data, ...hosting.data].flatMap(locateGathering).sort(compareByStart),
    [going.data, hosting.data],
  );
  return {
    data,
    error: going.error ?? hosting.error,
    isPaused: going.isPaused || hosting.isPaused,
    isFetching: going.isFetching || hosting.isFetching,
    refetch: () => Promise.all([going.refetch(), hosting.refetch()]),
  };
}
