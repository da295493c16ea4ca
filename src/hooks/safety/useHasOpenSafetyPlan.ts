import { useSafetyPlan } from "./useSafetyPlan";

/** Whether a plan is armed or alerted, which blocks sign-out and account deletion. */
export function useHasOpenSafetyPlan(): boolean {
  return Boolean(useSafetyPlan().data);
}
