import { useTranslation } from "react-i18next";

import { useAlertSafetyContact, useCancelSafetyPlan } from "@/hooks/safety/useSafetyPlanActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { SafetyPlanDetail } from "@/services/generated/api";
import { openSmsComposer } from "@/services/telephony";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { formatPlanTime } from "./countdown";
import { Button } from "../ui/Button";
import { Card, Divider } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Stack";

function ArmedPlanButtons({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const alertContact = useAlertSafetyContact(plan.id);
  const cancel = useCancelSafetyPlan(plan.id);
  const { contactName, contactPhone, description, location, url } = plan;

  function composeHelpMessage() {
    openSmsComposer(contactPhone, t("safety.alert.helpMessage", { description, location, url }));
  }

  function confirmAlert() {
    showDialog({
      title: t("safety.alert.confirmTitle", { contactName }),
      message: t("safety.alert.confirmMessage"),
      actions: [
        {
          label: t("safety.alert.confirm"),
          tone: "danger",
          // An SMS can get through where mobile data does not.
          onPress: () => alertContact.mutate(undefined, { onError: composeHelpMessage }),
        },
      ],
    });
  }

  function confirmCancel() {
    showDialog({
      title: t("safety.plan.cancelTitle"),
      message: t("safety.plan.cancelMessage", { contactName }),
      actions: [{ label: t("safety.plan.cancel"), tone: "danger", onPress: () => cancel.mutate() }],
      dismissLabel: t("safety.plan.keep"),
    });
  }

  return (
    <Row gap="sm">
      <Button
        label={t("safety.alert.action")}
        tone="danger"
        isCompact
        isFlexible
        isBusy={alertContact.isPending}
        onPress={isOffline ? composeHelpMessage : confirmAlert}
      />
      <Button
        label={t("safety.plan.cancel")}
        tone="neutral"
        isCompact
        isFlexible
        isBusy={cancel.isPending}
        isDisabled={isOffline}
        onPress={confirmCancel}
      />
    </Row>
  );
}

export function PlanDetailsCard({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { contactName, contactPhone, description, location, url } = plan;
  const isArmed = plan.state === "armed";
  const message = isArmed
    ? t("safety.plan.shareMessage", { contactName, time: formatPlanTime(plan.alertAt, now), url })
    : t("safety.alert.helpMessage", { description, location, url });

  return (
    <Card padding="md">
      <ListRow
        icon="map-pin"
        title={description}
        subtitle={`${location} · ${formatPlanTime(plan.startAt, now)}`}
      />
      <ListRow
        icon="send"
        title={t("safety.plan.contact", { contactName })}
        subtitle={contactPhone}
      >
        <Button
          label={t("safety.plan.share")}
          tone="secondary"
          isCompact
          onPress={() => openSmsComposer(contactPhone, message)}
        />
      </ListRow>
      {isArmed && (
        <>
          <Divider />
          <ArmedPlanButtons plan={plan} />
        </>
      )}
    </Card>
  );
}
