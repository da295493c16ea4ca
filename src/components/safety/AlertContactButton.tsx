import { useTranslation } from "react-i18next";

import { setQueuedCheckIn } from "@/hooks/safety/useSafetyCheckIn";
import { useAlertSafetyContact } from "@/hooks/safety/useSafetyPlanActions";
import type { SafetyPlanDetail } from "@/services/generated/api";
import { openSmsComposer } from "@/services/telephony";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { Button } from "../ui/Button";

/** Falls back to the member's own SMS app, since a text can get through where data does not. */
export function AlertContactButton({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const alertContact = useAlertSafetyContact(plan.id);
  const { contactName, contactPhone, description, location, url } = plan;

  function composeHelpMessage() {
    openSmsComposer(contactPhone, t("safety.alert.helpMessage", { description, location, url }));
  }

  function requestHelp() {
    // A check-in that is still queued would later report the member as safe.
    setQueuedCheckIn(null);
    if (isOffline) composeHelpMessage();
    else alertContact.mutate(undefined, { onError: composeHelpMessage });
  }

  function confirmAlert() {
    showDialog({
      title: t("safety.alert.confirmTitle", { contactName }),
      message: t("safety.alert.confirmMessage"),
      actions: [{ label: t("safety.alert.confirm"), tone: "danger", onPress: requestHelp }],
    });
  }

  return (
    <Button
      label={t("safety.alert.action")}
      accessibilityLabel={t("safety.alert.actionLabel", { contactName })}
      tone="warning"
      isBusy={alertContact.isPending}
      onPress={isOffline ? requestHelp : confirmAlert}
    />
  );
}
