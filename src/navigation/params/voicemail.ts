import type { Peer } from "@/stores/call.store";

export type VoicemailParams = {
  LeaveMessage: { callId: string; connectionId: string; peer: Peer };
  CallSchedule: undefined;
  /** The slots to change. Without it the editor adds slots. */
  SlotEditor: { weekdays: number[]; startMin: number; endMin: number } | undefined;
};
