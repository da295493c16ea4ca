import type { SafetyPlanInput } from "./generated/api";
import { request } from "./http";

export const safetyApi = {
  getOpenPlan: () => request("get", "/safety-plans/open", {}),
  createPlan: (body: SafetyPlanInput, idempotencyKey: string) =>
    request("post", "/safety-plans", { body, header: { "idempotency-key": idempotencyKey } }),
  checkIn: (id: string) =>
    request("post", "/safety-plans/{plan_id}/check-in", { path: { plan_id: id } }),
  extend: (id: string, checkInAt: string) =>
    request("post", "/safety-plans/{plan_id}/extend", {
      path: { plan_id: id },
      body: { checkInAt },
    }),
  cancel: (id: string) =>
    request("post", "/safety-plans/{plan_id}/cancel", { path: { plan_id: id } }),
  alertContact: (id: string) =>
    request("post", "/safety-plans/{plan_id}/alert", { path: { plan_id: id } }),
};
