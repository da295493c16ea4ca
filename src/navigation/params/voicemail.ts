export type VoicemailParams = {
  LeaveMessage: { callId: string; alias: string };
  CallSchedule: undefined;
  AppointmentEditor: { connectionId: string; kind: "call" | "meeting" };
};
