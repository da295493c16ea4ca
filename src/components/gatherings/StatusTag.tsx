import { useTranslation } from "react-i18next";

import type { GatheringStatus } from "./gatheringStatus";
import { Tag } from "../ui/Tag";

const TONES = {
  cancelled: "danger",
  ended: "neutral",
  hosting: "secondary",
  invited: "accent",
  requested: "warning",
  approved: "secondary",
  checkedIn: "secondary",
  declined: "neutral",
  full: "neutral",
} as const;

export function StatusTag({ status }: { status: GatheringStatus }) {
  const { t } = useTranslation();
  return status === "open" ? null : (
    <Tag label={t(`gatherings.status.${status}`)} tone={TONES[status]} />
  );
}
