import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCheckIn, useWithdrawInvite } from "@/hooks/gatherings/useGatheringActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { GatheringDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { getAttendancePhase } from "./attendance";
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

function SeatedActions({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const phase = getAttendancePhase(gathering, useServerNow());
  const gatheringId = gathering.id;
  const checkIn = useCheckIn(gatheringId);

  function submitCheckIn() {
    checkIn.mutate(undefined, {
      onSuccess: () => navigation.navigate("PhoneAwayOffer", { gatheringId }),
    });
  }

  if (gathering.inviteState === "checkedIn") {
    return <Callout icon="check" tone="secondary" message={t("gatherings.attendance.checkedIn")} />;
  }
  return (
    <>
      {phase === "checkInOpen" ? (
        <Button
          label={t("gatherings.attendance.checkIn")}
          isDisabled={isOffline}
          isBusy={checkIn.isPending}
          onPress={submitCheckIn}
        />
      ) : (
        <Callout icon="check" tone="secondary" message={t("gatherings.detail.approved")} />
      )}
      <WithdrawAction gatheringId={gatheringId} label={t("gatherings.detail.giveUpSeat")} />
    </>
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
      return <SeatedActions gathering={gathering} />;
    default:
      return <Callout message={t(`gatherings.detail.${status}`)} />;
  }
}
