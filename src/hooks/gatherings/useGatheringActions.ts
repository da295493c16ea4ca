import { useMutation } from "@tanstack/react-query";

import { gatheringsApi } from "@/services/gatherings.api";
import type { GatheringInput, InviteRequest } from "@/services/generated/api";

import { useIdempotencyKey } from "../useIdempotencyKey";

/** Creates a gathering when `id` is undefined. */
export function useSaveGathering(id: string | undefined) {
  const idempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: GatheringInput) =>
      id ? gatheringsApi.update(id, input) : gatheringsApi.create(input, idempotencyKey),
    meta: { showsErrorInline: true },
  });
}

export function useCancelGathering(id: string) {
  return useMutation({ mutationFn: () => gatheringsApi.cancel(id) });
}

export function useRequestInvite(id: string) {
  return useMutation({
    mutationFn: (inviteRequest: InviteRequest) => gatheringsApi.requestInvite(id, inviteRequest),
    meta: { showsErrorInline: true },
  });
}

export function useWithdrawInvite(id: string) {
  return useMutation({ mutationFn: () => gatheringsApi.withdrawInvite(id) });
}

export function useCheckIn(id: string) {
  return useMutation({ mutationFn: () => gatheringsApi.checkIn(id) });
}

export function useApproveInvite(id: string, inviteId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.approveInvite(id, inviteId) });
}

export function useDeclineInvite(id: string, inviteId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.declineInvite(id, inviteId) });
}
