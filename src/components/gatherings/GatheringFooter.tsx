import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWithdrawInvite } from "@/hooks/gatherings/useGatheringActions";
import type { GatheringDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { getGatheringStatus } from "./gatheringStatus";
import { InviteRequestSheet } from "./InviteRequestSheet";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";

function RequestAction({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t("gatherings.requestInvite")}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InviteRequestSheet gathering={gathering} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function WithdrawAction({ gatheringId, label }: { gatheringId: string; label: string }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawInvite(gatheringId);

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

/** The viewer's standing at a gathering, and the next step. */
export function GatheringFooter({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: gatheringId, pendingRequestCount: count } = gathering;
  const status = getGatheringStatus(gathering);

  switch (status) {
    case "open":
      return <RequestAction gathering={gathering} />;
    case "full":
      return <Callout icon="users" message={t("gatherings.status.full")} />;
    case "hosting":
      return (
        <Button
          label={
            count
              ? t("gatherings.detail.manageWithRequests", { count })
              : t("gatherings.detail.manage")
          }
          onPress={() => navigation.navigate("GuestList", { gatheringId })}
        />
      );
    case "requested":
      return (
        <>
          <Callout icon="clock" tone="warning" message={t("gatherings.detail.requested")} />
          <WithdrawAction
            gatheringId={gatheringId}
            label={t("gatherings.detail.withdrawRequest")}
          />
        </>
      );
    case "approved":
    case "checkedIn":
      return (
        <>
          <Callout icon="check" tone="secondary" message={t("gatherings.detail.approved")} />
          <WithdrawAction gatheringId={gatheringId} label={t("gatherings.detail.giveUpSeat")} />
        </>
      );
    default:
      return <Callout message={t(`gatherings.detail.${status}`)} />;
  }
}
