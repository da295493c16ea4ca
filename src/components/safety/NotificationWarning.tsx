import { useTranslation } from "react-i18next";

import {
  useAllowExactAlarms,
  useAllowNotifications,
  useNotificationReadiness,
} from "@/hooks/safety/useNotificationReadiness";

import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";

/** Shown while a system setting would silence or delay the reminder and the simulated call. */
export function NotificationWarning() {
  const { t } = useTranslation();
  const readiness = useNotificationReadiness();
  const remedies = {
    notificationsOff: useAllowNotifications(),
    inexactAlarms: useAllowExactAlarms(),
  };

  if (!readiness || readiness === "ready") return null;
  return (
    <Card padding="md">
      <Callout
        tone="warning"
        icon="bell-off"
        message={t(`safety.permissions.${readiness}.message`)}
      />
      <Button
        label={t(`safety.permissions.${readiness}.action`)}
        tone="secondary"
        isCompact
        onPress={() => remedies[readiness].mutate()}
      />
    </Card>
  );
}
