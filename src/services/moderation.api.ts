import type { ReportInput, TargetReference } from "./generated/api";
import { request } from "./http";

export const moderationApi = {
  block: (body: TargetReference) => request("post", "/blocks", { body }),
  unblock: (userId: string) =>
    request("delete", "/blocks/{user_id}", { path: { user_id: userId } }),
  listBlocked: (cursor?: string) => request("get", "/blocks", { query: { cursor } }),
  report: (body: ReportInput, idempotencyKey: string) =>
    request("post", "/reports", { body, header: { "idempotency-key": idempotencyKey } }),
};
