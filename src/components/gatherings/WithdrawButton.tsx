import { useTranslation } from "react-i18next";

import { useWithdrawInvite } from "@/hooks/gatherings/useGatheringActions";
import type { GatheringDetail } from "@/services/generated/api";
import { showDialog } from "@/stores/dialog.store";

import { getGatheringStatus } from "./gatheringStatus";
import { Button } from "../ui/Button";

function getLabelKey(gathering: GatheringDetail) {
  const status = getGatheringStatus(gathering);
  if (status === "requested") return "gatherings.detail.withdrawRequest";
  if (status === "approved") return "gatherings.detail.giveUpSeat";
  const hasInvitation = status === "invited" || (status === "full" && gathering.isInvited);
  return hasInvitation ? "gatherings.detail.dismiss" : null;
}

/** Gives up the viewer's invitation, request or seat. Renders nothing if there is none. */
export function WithdrawButton({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawInvite(gathering.id);
  const labelKey = getLabelKey(gathering);
  if (!labelKey) return null;
  const label = t(labelKey);

  function confirmWithdrawal() {
    showDialog({
      title: t("gatherings.detail.withdrawTitle"),
      message: t("gatherings.detail.withdrawMessage"),
      actions: [{ label, tone: "danger", onPress: () => withdraw.mutate() }],
    });
  }

  return (
    <Button
      label={label}
      tone="plainMuted"
      isCompact
      isBusy={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
