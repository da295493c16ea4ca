import { useMutation } from "@tanstack/react-query";

import { type AppointmentAction, appointmentsApi } from "@/services/appointments.api";
import type { AppointmentInput } from "@/services/generated/api";

import { useIdempotencyKey } from "../useIdempotencyKey";
import { usePagedQuery } from "../usePagedQuery";

/** Without `connectionId`, lists the appointments of every connection. */
export function useAppointments(connectionId?: string) {
  return usePagedQuery({
    queryKey: ["appointments", connectionId ?? "all"],
    fetchPage: (cursor) => appointmentsApi.list(connectionId, cursor),
    // Only the full list is always mounted, so only it is refetched when a connection goes.
    isPersisted: connectionId === undefined,
  });
}

export function useProposeAppointment() {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: AppointmentInput) =>
      appointmentsApi.propose(input, getIdempotencyKey(input)),
    meta: { showsErrorInline: true },
  });
}

export function useAppointmentAction(id: string) {
  return useMutation({
    mutationFn: (action: AppointmentAction) => appointmentsApi.applyAction(id, action),
  });
}
