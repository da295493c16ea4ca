import type { AppointmentInput } from "./generated/api";
import { request } from "./http";

export type AppointmentAction = "accept" | "decline" | "cancel";

export const appointmentsApi = {
  list: (connectionId?: string, cursor?: string) =>
    request("get", "/appointments", { query: { connectionId, cursor, limit: 50 } }),
  propose: (body: AppointmentInput, idempotencyKey: string) =>
    request("post", "/appointments", { body, header: { "idempotency-key": idempotencyKey } }),
  applyAction: (id: string, action: AppointmentAction) =>
    request("post", `/appointments/{appointment_id}/${action}`, { path: { appointment_id: id } }),
};
