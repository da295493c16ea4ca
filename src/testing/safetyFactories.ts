import { addMinutes } from "date-fns/addMinutes";

import type { SafetyPlanDetail } from "@/services/generated/api";

/** An armed plan whose check-in is due in an hour. */
export function createSafetyPlan(overrides?: Partial<SafetyPlanDetail>): SafetyPlanDetail {
  const now = new Date();
  return {
    id: "plan",
    state: "armed",
    description: "Coffee with juniper",
    location: "Corner café",
    startAt: now.toISOString(),
    checkInAt: addMinutes(now, 60).toISOString(),
    alertAt: addMinutes(now, 70).toISOString(),
    createdAt: now.toISOString(),
    emergencyNumber: "112",
    memberName: "Renate",
    contactName: "Sam",
    contactPhone: "+4915123456789",
    url: "https://porchlight.example/plan/token",
    alertDelivery: null,
    ...overrides,
  };
}
