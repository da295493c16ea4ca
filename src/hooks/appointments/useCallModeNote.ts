import { useTranslation } from "react-i18next";

import type { AppointmentKind } from "@/services/generated/api";

import { useProfile } from "../profile/useAccount";

/** Says how the member's own call mode affects a call with `alias`. Null if it does not. */
export function useCallModeNote(kind: AppointmentKind, alias: string): string | null {
  const { t } = useTranslation();
  const callMode = useProfile()?.callMode ?? "anytime";
  if (kind !== "call" || callMode === "anytime") return null;
  return t(`appointments.modeNotes.${callMode}`, { alias });
}
