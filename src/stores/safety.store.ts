import type { SafetyPlanInput } from "@/services/generated/api";

import { createPersistedStore } from "./persistence";

export type TrustedContact = Pick<SafetyPlanInput, "contactName" | "contactPhone" | "memberName">;

interface SafetyState {
  /** The contact of the latest plan, which fills in the next one. */
  lastContact: TrustedContact | null;
  /** A plan whose check-in the server has not confirmed yet. */
  queuedCheckInPlanId: string | null;
}

export const useSafetyStore = createPersistedStore<SafetyState>("safety", {
  lastContact: null,
  queuedCheckInPlanId: null,
});
