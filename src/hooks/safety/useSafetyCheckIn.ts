import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";

import { describeError, isTransientError } from "@/services/errors";
import { queryClient } from "@/services/queryClient";
import { safetyApi } from "@/services/safety.api";
import { useSafetyStore } from "@/stores/safety.store";
import { showToast } from "@/stores/toast.store";

import { cacheSafetyPlan } from "./useSafetyPlan";

const CHECK_IN_KEY = ["safety-check-in"];
const RETRY_INTERVAL_MS = 3000;

export function setQueuedCheckIn(queuedCheckInPlanId: string | null): void {
  useSafetyStore.setState({ queuedCheckInPlanId });
}

/** Takes a plan id. The check-in is stored before it is sent, so that it outlasts a restart. */
export function useSafetyCheckIn() {
  return useMutation({
    mutationKey: CHECK_IN_KEY,
    mutationFn: safetyApi.checkIn,
    onMutate: (planId) => setQueuedCheckIn(planId),
    onSuccess(plan) {
      cacheSafetyPlan(plan);
      setQueuedCheckIn(null);
      showToast(t("safety.timer.checkedIn"));
    },
    onError(error) {
      if (isTransientError(error)) return;
      setQueuedCheckIn(null);
      showToast(describeError(error), "error");
    },
    meta: { showsErrorInline: true },
  });
}

export function useIsCheckInQueued(planId: string | undefined): boolean {
  return useSafetyStore((state) => state.queuedCheckInPlanId === planId);
}

/** Repeats an unconfirmed check-in until the server answers it. */
export function useQueuedCheckInRetry(): void {
  const planId = useSafetyStore((state) => state.queuedCheckInPlanId);
  const { mutate } = useSafetyCheckIn();

  useEffect(() => {
    if (!planId) return;
    const timer = setInterval(() => {
      if (!queryClient.isMutating({ mutationKey: CHECK_IN_KEY })) mutate(planId);
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [planId, mutate]);
}
