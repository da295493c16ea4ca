import { useTranslation } from "react-i18next";

import { navigationRef } from "@/navigation/stack";
import type { TargetReference } from "@/services/generated/api";
import { type DialogAction, showDialog } from "@/stores/dialog.store";

import { useBlockMember } from "./useBlocks";

export interface ReportSubject extends TargetReference {
  /** The alias of the member behind the target. */
  alias: string;
}

/** Returns a function that opens the "Report" and "Block" menu, after any `leadingActions`. */
export function useReportMenu(): (subject: ReportSubject, leadingActions?: DialogAction[]) => void {
  const { t } = useTranslation();
  const blockMember = useBlockMember();

  function confirmBlock(subject: ReportSubject) {
    showDialog({
      title: t("moderation.block.title", { alias: subject.alias }),
      message: t("moderation.block.message"),
      actions: [
        {
          label: t("moderation.block.confirm"),
          tone: "danger",
          onPress: () => blockMember.mutate(subject),
        },
      ],
    });
  }

  return (subject, leadingActions = []) =>
    showDialog({
      title: subject.alias,
      actions: [
        ...leadingActions,
        {
          label: t("moderation.menu.report"),
          // The container's ref also works in a component that is outside every screen.
          onPress: () => navigationRef.navigate("Report", subject),
        },
        {
          label: t("moderation.menu.block", { alias: subject.alias }),
          tone: "danger",
          onPress: () => confirmBlock(subject),
        },
      ],
    });
}
