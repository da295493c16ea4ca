import { useMutation } from "@tanstack/react-query";

import { gatheringsApi } from "@/services/gatherings.api";
import type { GatheringDuplicateInput, InviteRequest } from "@/services/generated/api";

import { useIdempotencyKey } from "../useIdempotencyKey";

interface SaveTarget {
  /** The gathering to update. */
  gatheringId?: string;
  /** The gathering to duplicate. */
  sourceId?: string;
}

/** Creates a gathering when neither id is given. */
export function useSaveGathering({ gatheringId, sourceId }: SaveTarget) {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn(input: GatheringDuplicateInput) {
      if (gatheringId) return gatheringsApi.update(gatheringId, input.gathering);
      if (sourceId) return gatheringsApi.duplicate(sourceId, input, getIdempotencyKey(input));
      return gatheringsApi.create(input.gathering, getIdempotencyKey(input));
    },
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

export function useAcceptRules(id: string) {
  return useMutation({
    mutationFn: (rulesVersion: number) => gatheringsApi.acceptRules(id, rulesVersion),
    meta: { showsErrorInline: true },
  });
}

export function useSetSeatSubscription(id: string) {
  return useMutation({
    mutationFn: (isSubscribed: boolean) =>
      isSubscribed ? gatheringsApi.subscribeToSeat(id) : gatheringsApi.unsubscribeFromSeat(id),
  });
}

/** `onSuccess` runs even if a refetch has already unmounted the caller. */
export function useCheckIn(id: string, onSuccess: () => void) {
  return useMutation({ mutationFn: () => gatheringsApi.checkIn(id), onSuccess });
}

export function useCheckInGuest(id: string, inviteId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.checkInGuest(id, inviteId) });
}

export function useApproveInvite(id: string, inviteId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.approveInvite(id, inviteId) });
}

export function useDeclineInvite(id: string, inviteId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.declineInvite(id, inviteId) });
}
