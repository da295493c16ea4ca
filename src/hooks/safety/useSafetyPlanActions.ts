import { useMutation } from "@tanstack/react-query";
import { milliseconds } from "date-fns/milliseconds";
import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import type { SafetyPlanDetail, SafetyPlanInput } from "@/services/generated/api";
import { safetyApi } from "@/services/safety.api";
import { getServerNow } from "@/stores/clock.store";
import { useSafetyStore } from "@/stores/safety.store";
import { showToast } from "@/stores/toast.store";
import { formatTime } from "@/utils/dates";

import { cacheSafetyPlan } from "./useSafetyPlan";
import { useIdempotencyKey } from "../useIdempotencyKey";

const EXTENSION_MS = milliseconds({ minutes: 30 });

export function useCreateSafetyPlan() {
  const getIdempotencyKey = useIdempotencyKey();
  return useMutation({
    async mutationFn(input: SafetyPlanInput) {
      // Asked first, because the reminder is scheduled as soon as the plan is in the cache.
      await getAdapters().notifications.requestPermission();
      return safetyApi.createPlan(input, getIdempotencyKey(input));
    },
    onSuccess(plan) {
      const { contactName, contactPhone, memberName } = plan;
      useSafetyStore.setState({ lastContact: { contactName, contactPhone, memberName } });
      cacheSafetyPlan(plan);
    },
    meta: { showsErrorInline: true },
  });
}

export function useExtendSafetyPlan({ id, checkInAt }: SafetyPlanDetail) {
  return useMutation({
    mutationFn() {
      const extendedTime = Math.max(Date.parse(checkInAt), getServerNow()) + EXTENSION_MS;
      return safetyApi.extend(id, new Date(extendedTime).toISOString());
    },
    onSuccess(plan) {
      cacheSafetyPlan(plan);
      showToast(t("safety.timer.extended", { time: formatTime(plan.checkInAt) }));
    },
  });
}

export function useCancelSafetyPlan(id: string) {
  return useMutation({
    mutationFn: () => safetyApi.cancel(id),
    onSuccess(plan) {
      cacheSafetyPlan(plan);
      showToast(t("safety.plan.cancelled"));
    },
  });
}

export function useAlertSafetyContact(id: string) {
  return useMutation({ mutationFn: () => safetyApi.alertContact(id), onSuccess: cacheSafetyPlan });
}
