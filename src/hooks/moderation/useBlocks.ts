import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { clearInactiveQueries } from "@/services/cacheEviction";
import type { TargetReference } from "@/services/generated/api";
import { moderationApi } from "@/services/moderation.api";
import { showToast } from "@/stores/toast.store";

import { usePagedQuery } from "../usePagedQuery";

export function useBlockedMembers() {
  return usePagedQuery({ queryKey: ["blocks"], fetchPage: moderationApi.listBlocked });
}

/** The toast is a mutation option because a block usually unmounts the calling component. */
export function useBlockMember() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: ({ targetType, targetId }: TargetReference & { alias: string }) =>
      moderationApi.block({ targetType, targetId }),
    onSuccess(_result, { alias }) {
      clearInactiveQueries();
      showToast(t("moderation.block.done", { alias }));
    },
  });
}

export function useUnblockMember(userId: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => moderationApi.unblock(userId),
    onSuccess: () => showToast(t("moderation.unblock.done")),
  });
}
