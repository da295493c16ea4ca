import type { TargetReference } from "@/services/generated/api";

export type ModerationParams = {
  BlockedMembers: undefined;
  Report: TargetReference & { alias: string; isBlocked?: boolean };
};
