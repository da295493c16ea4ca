import type { CallMode, WeeklySlot } from "./generated/api";
import { request } from "./http";

export const availabilityApi = {
  get: () => request("get", "/me/availability", {}),
  updateMode: (callMode: CallMode) =>
    request("put", "/me/availability/mode", { body: { callMode } }),
  replaceSlots: (slots: WeeklySlot[]) =>
    request("put", "/me/availability/slots", { body: { slots } }),
};
