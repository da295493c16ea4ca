import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

const ICONS = { undetermined: "bell", denied: "bell-off", inexactAlarms: "clock" } as const;

interface NotificationPermissionCardProps {
  /** Also asks for Android's exact alarms, for notifications that must not be late. */
  needsExactAlarms?: boolean;
}

/** Explains the missing permission, then requests it. Renders nothing once it is granted. */
export function NotificationPermissionCard({ needsExactAlarms }: NotificationPermissionCardProps) {
  const { t } = useTranslation();
  const { status, request } = useNotificationPermission();
  if (status === undefined || status === "granted") return null;
  if (status === "inexactAlarms" && !needsExactAlarms) return null;

  const { notifications, system } = getAdapters();
  const actions = {
    undetermined: () => request.mutate(),
    denied: () => void system.openAppSettings(),
    inexactAlarms: () => void notifications.openAlarmSettings(),
  };
  return (
    <Card>
      <ListRow
        icon={ICONS[status]}
        tone="warning"
        title={t(`notifications.permission.${status}.title`)}
        subtitle={t(`notifications.permission.${status}.message`)}
      />
      <Button
        label={t(`notifications.permission.${status}.action`)}
        tone="secondary"
        isCompact
        isBusy={request.isPending}
        onPress={actions[status]}
      />
    </Card>
  );
}
