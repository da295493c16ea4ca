import { useTranslation } from "react-i18next";

import { useCheckInGuest, useDeclineInvite } from "@/hooks/gatherings/useGatheringActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { Guest, PublicGathering } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { type DialogAction, showDialog } from "@/stores/dialog.store";

import { getAttendancePhase } from "./attendance";
import { isClosed } from "./gatheringStatus";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { IconButton } from "../ui/IconButton";
import { MemberRow } from "../ui/MemberRow";

export function SeatedGuestRow({ gathering, guest }: { gathering: PublicGathering; guest: Guest }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const phase = getAttendancePhase(gathering, useServerNow());
  const { id, alias, publicInterests } = guest.profile;
  const checkIn = useCheckInGuest(gathering.id, guest.inviteId);
  const decline = useDeclineInvite(gathering.id, guest.inviteId);

  function confirmRemoval() {
    showDialog({
      title: t("gatherings.guests.removeTitle", { alias }),
      message: t("gatherings.guests.removeMessage"),
      actions: [
        { label: t("gatherings.guests.remove"), tone: "danger", onPress: () => decline.mutate() },
      ],
    });
  }

  function describeGuest() {
    if (guest.state === "checkedIn") return t("gatherings.guests.checkedIn");
    if (guest.needsRulesAcceptance) return t("gatherings.guests.rulesOutdated");
    return phase === "checkInOpen" ? t("gatherings.guests.notCheckedIn") : undefined;
  }

  const detail = describeGuest();
  const canCheckIn =
    phase === "checkInOpen" && guest.state === "approved" && !guest.needsRulesAcceptance;
  const removal: DialogAction = {
    label: t("gatherings.guests.remove"),
    tone: "danger",
    onPress: confirmRemoval,
  };

  return (
    <MemberRow alias={alias} interests={detail ? [] : publicInterests} detail={detail}>
      {canCheckIn && (
        <IconButton
          icon="user-check"
          label={t("gatherings.guests.checkInGuest", { alias })}
          tone="secondary"
          isDisabled={isOffline || checkIn.isPending}
          onPress={() => checkIn.mutate()}
        />
      )}
      <ReportMenuButton
        targetType="user"
        targetId={id}
        alias={alias}
        leadingActions={isClosed(gathering) ? [] : [removal]}
      />
    </MemberRow>
  );
}
