import { useTranslation } from "react-i18next";

import { type ReportSubject, useReportMenu } from "@/hooks/moderation/useReportMenu";
import type { DialogAction } from "@/stores/dialog.store";

import { IconButton } from "../ui/IconButton";
import type { Tone } from "../ui/tones";

interface ReportMenuButtonProps extends ReportSubject {
  leadingActions?: DialogAction[];
  tone?: Tone;
}

export function ReportMenuButton({
  leadingActions,
  tone = "plainMuted",
  ...subject
}: ReportMenuButtonProps) {
  const { t } = useTranslation();
  const openMenu = useReportMenu();
  return (
    <IconButton
      icon="more-horizontal"
      tone={tone}
      label={`${t("common.moreOptions")}, ${subject.alias}`}
      onPress={() => openMenu(subject, leadingActions)}
    />
  );
}
