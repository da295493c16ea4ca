import { useTranslation } from "react-i18next";

import type { InboxNotification, NotificationTarget } from "@/services/generated/api";
import { formatTime } from "@/utils/dates";

import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { SpringPressable } from "../ui/SpringPressable";
import { Column } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const ICONS: Record<NotificationTarget, IconName> = {
  gathering: "coffee",
  guestList: "user-plus",
  connection: "users",
  listingResponses: "mail",
  signal: "radio",
  voicemail: "voicemail",
  safetyKit: "shield",
};

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { title, body } = notification;
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  const label = [title, body, time, ...(isUnread ? [t("notifications.unread")] : [])].join(", ");

  return (
    <SpringPressable label={label} onPress={onPress}>
      <Card padding="md">
        <ListRow
          icon={ICONS[notification.target]}
          tone={isUnread ? "secondary" : "neutral"}
          title={title}
          subtitle={body}
        >
          <Column gap="xs" align="flex-end">
            <Text variant="monoLabel" color="textMuted">
              {time}
            </Text>
            {isUnread && <Tag label={t("notifications.unread")} tone="warning" />}
          </Column>
        </ListRow>
      </Card>
    </SpringPressable>
  );
}
