import { useMutation, useQuery } from "@tanstack/react-query";

import { availabilityApi } from "@/services/availability.api";
import type { Availability } from "@/services/generated/api";
import { queryClient } from "@/services/queryClient";

const AVAILABILITY_KEY = ["availability"];

/** Shows a saved change before the refetch, so that the next edit starts from it. */
function updateCachedAvailability(change: Partial<Availability>): void {
  queryClient.setQueryData<Availability>(
    AVAILABILITY_KEY,
    (availability) => availability && { ...availability, ...change },
  );
}

export function useAvailability() {
  return useQuery({
    queryKey: AVAILABILITY_KEY,
    queryFn: availabilityApi.get,
    meta: { isPersisted: true },
  });
}

export function useUpdateCallMode() {
  return useMutation({
    mutationFn: availabilityApi.updateMode,
    // Sends quick successive changes in order.
    scope: { id: "call-mode" },
    onSuccess: (_result, callMode) => updateCachedAvailability({ callMode }),
  });
}

export function useReplaceWeeklySlots() {
  return useMutation({
    mutationFn: availabilityApi.replaceSlots,
    onSuccess: (_result, slots) => updateCachedAvailability({ slots }),
    meta: { showsErrorInline: true },
  });
}
