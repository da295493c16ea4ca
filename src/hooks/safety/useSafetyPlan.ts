import { useQuery } from "@tanstack/react-query";

import type { SafetyPlanDetail } from "@/services/generated/api";
import { queryClient } from "@/services/queryClient";
import { safetyApi } from "@/services/safety.api";

const OPEN_PLAN_KEY = ["safety-plan"];
const DELIVERY_POLL_INTERVAL_MS = 3000;

function isAlertUndelivered(plan: SafetyPlanDetail | null | undefined): boolean {
  return plan?.state === "alerted" && plan.alertDelivery !== "sent";
}

/** `data` is the armed or alerted plan, or null when there is none. */
export function useSafetyPlan() {
  return useQuery({
    queryKey: OPEN_PLAN_KEY,
    queryFn: async () => (await safetyApi.getOpenPlan()).plan,
    refetchInterval: ({ state }) => isAlertUndelivered(state.data) && DELIVERY_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Stores the server's reply to a write, so that the screen does not depend on a second request. */
export function cacheSafetyPlan(plan: SafetyPlanDetail): void {
  const isOpen = plan.state === "armed" || plan.state === "alerted";
  queryClient.setQueryData(OPEN_PLAN_KEY, isOpen ? plan : null);
}
