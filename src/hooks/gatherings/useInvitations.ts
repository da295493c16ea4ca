import { useMutation, useQuery } from "@tanstack/react-query";
import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import { gatheringsApi } from "@/services/gatherings.api";
import type { PublicGathering } from "@/services/generated/api";

import { usePagedQuery } from "../usePagedQuery";

export function useInviteLink(id: string) {
  return useQuery({
    queryKey: ["gathering", id, "invite-link"],
    queryFn: () => gatheringsApi.getInviteLink(id),
  });
}

/** Fetches the link first, so that a revoked one is never shared. */
export function useShareInviteLink({ id, title }: PublicGathering) {
  return useMutation({
    async mutationFn() {
      const { url } = await gatheringsApi.getInviteLink(id);
      await getAdapters().system.shareText(t("hosting.invitations.shareMessage", { title, url }));
    },
    meta: { skipsRefetch: true },
  });
}

export function useResetInviteLink(id: string) {
  return useMutation({ mutationFn: () => gatheringsApi.resetInviteLink(id) });
}

export function useRedeemInviteCode() {
  return useMutation({
    mutationFn: gatheringsApi.redeemInviteCode,
    meta: { showsErrorInline: true },
  });
}

export function useInvitees(id: string) {
  return usePagedQuery({
    queryKey: ["gathering", id, "invitees"],
    fetchPage: (cursor) => gatheringsApi.listInvitees(id, cursor),
  });
}

export function useInviteConnection(id: string, userId: string) {
  return useMutation({ mutationFn: () => gatheringsApi.inviteConnection(id, userId) });
}
