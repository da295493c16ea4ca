import { useTranslation } from "react-i18next";

import { useCancelSafetyPlan } from "@/hooks/safety/useSafetyPlanActions";
import type { SafetyPlanDetail } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { Button } from "../ui/Button";

export function CancelPlanButton({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancel = useCancelSafetyPlan(plan.id);

  function confirmCancel() {
    showDialog({
      title: t("safety.plan.cancelTitle"),
      message: t("safety.plan.cancelMessage", { contactName: plan.contactName }),
      actions: [{ label: t("safety.plan.cancel"), tone: "danger", onPress: () => cancel.mutate() }],
      dismissLabel: t("safety.plan.keep"),
    });
  }

  return (
    <Button
      label={t("safety.plan.cancel")}
      tone="plainMuted"
      isBusy={cancel.isPending}
      isDisabled={isOffline}
      onPress={confirmCancel}
    />
  );
}
