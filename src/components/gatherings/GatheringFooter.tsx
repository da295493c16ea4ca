import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCheckIn, useSetSeatSubscription } from "@/hooks/gatherings/useGatheringActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { GatheringDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

import { getAttendancePhase } from "./attendance";
import { getGatheringStatus, isClosed } from "./gatheringStatus";
import { InviteRequestSheet } from "./InviteRequestSheet";
import { RulesAcceptanceSheet } from "./RulesAcceptanceSheet";
import { WithdrawButton } from "./WithdrawButton";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";

interface FooterProps {
  gathering: GatheringDetail;
}

function RequestAction({ gathering }: FooterProps) {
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

function SeatSubscriptionAction({ gathering: { id, hasSeatSubscription } }: FooterProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setSubscription = useSetSeatSubscription(id);
  return (
    <>
      <Callout
        icon={hasSeatSubscription ? "bell" : "users"}
        message={t(hasSeatSubscription ? "gatherings.seat.subscribed" : "gatherings.seat.full")}
      />
      <Button
        label={t(hasSeatSubscription ? "gatherings.seat.unsubscribe" : "gatherings.seat.subscribe")}
        tone={hasSeatSubscription ? "plainMuted" : "secondary"}
        isCompact={hasSeatSubscription}
        isDisabled={isOffline}
        isBusy={setSubscription.isPending}
        onPress={() => setSubscription.mutate(!hasSeatSubscription)}
      />
    </>
  );
}

function RulesAcceptanceAction({ gathering }: FooterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Callout icon="edit-3" tone="warning" message={t("gatherings.newRules.notice")} />
      <Button label={t("gatherings.newRules.read")} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <RulesAcceptanceSheet gathering={gathering} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function CheckInAction({ gathering }: FooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const phase = getAttendancePhase(gathering, useServerNow());
  const gatheringId = gathering.id;
  const checkIn = useCheckIn(gatheringId, () =>
    navigation.navigate("PhoneAwayOffer", { gatheringId }),
  );

  if (phase !== "checkInOpen") {
    return <Callout icon="check" tone="secondary" message={t("gatherings.detail.approved")} />;
  }
  return (
    <Button
      label={t("gatherings.attendance.checkIn")}
      isDisabled={isOffline}
      isBusy={checkIn.isPending}
      onPress={() => checkIn.mutate()}
    />
  );
}

function PastHostActions({ gathering: { id: gatheringId, state } }: FooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t("hosting.duplicate.action")}
        icon="repeat"
        onPress={() => navigation.navigate("GatheringEditor", { sourceId: gatheringId })}
      />
      {state === "ended" && (
        <Button
          label={t("gatherings.detail.manage")}
          tone="plainMuted"
          isCompact
          onPress={() => navigation.navigate("GuestList", { gatheringId })}
        />
      )}
    </>
  );
}

function ManageGuestsAction({ gathering }: FooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = gathering.pendingRequestCount;
  return (
    <Button
      label={
        count ? t("gatherings.detail.manageWithRequests", { count }) : t("gatherings.detail.manage")
      }
      onPress={() => navigation.navigate("GuestList", { gatheringId: gathering.id })}
    />
  );
}

function MainAction({ gathering }: FooterProps) {
  const { t } = useTranslation();
  const status = getGatheringStatus(gathering);

  switch (status) {
    case "open":
    case "invited":
      return <RequestAction gathering={gathering} />;
    case "full":
      return <SeatSubscriptionAction gathering={gathering} />;
    case "hosting":
      return <ManageGuestsAction gathering={gathering} />;
    case "requested":
      if (gathering.needsRulesAcceptance) return <RulesAcceptanceAction gathering={gathering} />;
      return <Callout icon="clock" tone="warning" message={t("gatherings.detail.requested")} />;
    case "approved":
      if (gathering.needsRulesAcceptance) return <RulesAcceptanceAction gathering={gathering} />;
      return <CheckInAction gathering={gathering} />;
    case "checkedIn":
      return (
        <Callout icon="check" tone="secondary" message={t("gatherings.attendance.checkedIn")} />
      );
    default:
      return <Callout message={t(`gatherings.detail.${status}`)} />;
  }
}

/** The viewer's standing at a gathering, and the next step. */
export function GatheringFooter({ gathering }: FooterProps) {
  return (
    <>
      <MainAction gathering={gathering} />
      <WithdrawButton gathering={gathering} />
      {gathering.isHost && isClosed(gathering) && <PastHostActions gathering={gathering} />}
    </>
  );
}
