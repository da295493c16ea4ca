import type { AppointmentKind } from "@/services/generated/api";

export type ConnectionParams = {
  Connection: { connectionId: string };
  AppointmentEditor: { connectionId: string; kind: AppointmentKind };
};
