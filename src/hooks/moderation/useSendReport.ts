import { useMutation } from "@tanstack/react-query";

import { clearInactiveQueries } from "@/services/cacheEviction";
import type { ReportInput } from "@/services/generated/api";
import { moderationApi } from "@/services/moderation.api";

import { useIdempotencyKey } from "../useIdempotencyKey";

export function useSendReport() {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: ReportInput) => moderationApi.report(input, getIdempotencyKey(input)),
    onSuccess(_result, { shouldBlock }) {
      if (shouldBlock) clearInactiveQueries();
    },
    meta: { showsErrorInline: true },
  });
}
