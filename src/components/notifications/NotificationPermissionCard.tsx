import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

/** Explains the permission, then requests it. Renders nothing once it is granted. */
export function NotificationPermissionCard() {
  const { t } = useTranslation();
  const { permission, request } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  const isDenied = permission === "denied";
  return (
    <Card>
      <ListRow
        icon={isDenied ? "bell-off" : "bell"}
        tone="warning"
        title={t(`notifications.permission.${permission}.title`)}
        subtitle={t(`notifications.permission.${permission}.message`)}
      />
      <Button
        label={t(isDenied ? "common.openSettings" : "notifications.permission.request")}
        tone="secondary"
        isCompact
        isBusy={request.isPending}
        onPress={() => (isDenied ? void getAdapters().system.openAppSettings() : request.mutate())}
      />
    </Card>
  );
}
