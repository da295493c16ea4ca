import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAppointmentAction } from "@/hooks/appointments/useAppointments";
import { useCallModeNote } from "@/hooks/appointments/useCallModeNote";
import type { AppointmentDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { formatDate } from "@/utils/dates";

import { CallButton } from "../calls/CallButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const STATUS_TAGS = {
  accepted: { tone: "secondary", icon: "check" },
  sent: { tone: "neutral", icon: "clock" },
} as const;

function ProposalButtons({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const { id, kind, startAt, otherMember } = appointment;
  const { alias } = otherMember;
  const isOffline = useIsOffline();
  const action = useAppointmentAction(id);
  const modeNote = useCallModeNote(kind, alias);
  const title = t(`appointments.title.${kind}`, { alias });

  function confirmAcceptance() {
    const when = formatDate(startAt, "EEEE d MMMM, HH:mm");
    const reminderNote = t("appointments.acceptDialog.reminder", { when });
    showDialog({
      title: t("appointments.acceptDialog.title", { alias }),
      message: modeNote ? `${modeNote}\n\n${reminderNote}` : reminderNote,
      actions: [
        {
          label: t("appointments.acceptDialog.confirm"),
          tone: "primary",
          onPress: () => action.mutate("accept"),
        },
      ],
    });
  }

  function confirmDecline() {
    showDialog({
      title: t("appointments.declineDialog.title"),
      message: t("appointments.declineDialog.message", { alias }),
      actions: [
        {
          label: t("appointments.decline"),
          tone: "danger",
          onPress: () => action.mutate("decline"),
        },
      ],
    });
  }

  return (
    <Row gap="sm">
      <Button
        label={t("appointments.decline")}
        accessibilityLabel={`${t("appointments.decline")}: ${title}`}
        tone="neutral"
        isCompact
        isFlexible
        isBusy={action.isPending && action.variables === "decline"}
        isDisabled={isOffline}
        onPress={confirmDecline}
      />
      <Button
        label={t("appointments.accept")}
        accessibilityLabel={`${t("appointments.accept")}: ${title}`}
        isCompact
        isFlexible
        isBusy={action.isPending && action.variables === "accept"}
        isDisabled={isOffline}
        onPress={confirmAcceptance}
      />
    </Row>
  );
}

function AcceptedAction({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectionId, location, startAt, endAt, otherMember } = appointment;
  if (location === null) {
    return <CallButton connectionId={connectionId} peer={otherMember} variant="icon" />;
  }
  const plan = { who: otherMember.alias, where: location, startAt, endAt };
  return (
    <Button
      label={t("appointments.planSafely")}
      icon="shield"
      tone="secondary"
      isCompact
      onPress={() => navigation.navigate("SafetyPlanEditor", plan)}
    />
  );
}

export function AppointmentCard({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const { id, kind, state, isProposer, startAt, location, note, otherMember } = appointment;
  const { alias } = otherMember;
  const action = useAppointmentAction(id);
  const needsAnswer = state === "proposed" && !isProposer;
  const status = state === "accepted" ? "accepted" : "sent";
  const cancelLabel = t(`appointments.cancel.${kind}`);

  function confirmCancellation() {
    showDialog({
      title: t("appointments.cancelDialog.title"),
      message: t("appointments.cancelDialog.message", { alias }),
      actions: [{ label: cancelLabel, tone: "danger", onPress: () => action.mutate("cancel") }],
      dismissLabel: t("appointments.cancelDialog.keep"),
    });
  }

  return (
    <Card padding="md">
      <Row>
        <Avatar alias={alias} />
        <Column gap="none" isFlexible>
          <Text variant="monoLabel" color="textMuted">
            {formatDate(startAt, "EEE d MMM · HH:mm")}
          </Text>
          <Text variant="heading">{t(`appointments.title.${kind}`, { alias })}</Text>
        </Column>
        <ReportMenuButton
          targetType="user"
          targetId={otherMember.id}
          alias={alias}
          leadingActions={needsAnswer ? [] : [{ label: cancelLabel, onPress: confirmCancellation }]}
        />
      </Row>
      {location !== null && (
        <Row gap="sm">
          <Icon name="map-pin" size={16} color="textMuted" />
          <Text selectable>{location}</Text>
        </Row>
      )}
      {note !== "" && <Text variant="quote">{note}</Text>}
      {needsAnswer ? (
        <ProposalButtons appointment={appointment} />
      ) : (
        <Row gap="sm" justify="space-between" isWrapping>
          <Tag label={t(`appointments.status.${status}`)} {...STATUS_TAGS[status]} />
          {state === "accepted" && <AcceptedAction appointment={appointment} />}
        </Row>
      )}
    </Card>
  );
}
