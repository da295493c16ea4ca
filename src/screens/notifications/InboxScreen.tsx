import { useTranslation } from "react-i18next";

import { NotificationPermissionCard } from "@/components/notifications/NotificationPermissionCard";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useInbox, useMarkAllRead } from "@/hooks/notifications/useInbox";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useUnreadNotificationCount } from "@/hooks/notifications/useUnreadNotificationCount";
import { useServerNow } from "@/hooks/useServerNow";
import { openTab } from "@/navigation/stack";
import type { InboxNotification } from "@/services/generated/api";
import { formatRelativeDay } from "@/utils/dates";

export function InboxScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const inbox = useInbox();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  // `now` is up to a minute old, and a later time would be labelled "Tonight".
  const formatDay = ({ createdAt }: InboxNotification) =>
    formatRelativeDay(Math.min(Date.parse(createdAt), now), now);

  const header = (
    <>
      <NotificationPermissionCard />
      {unreadCount > 0 && (
        <Button
          label={t("notifications.markAllRead")}
          icon="check"
          tone="secondary"
          isCompact
          isBusy={markAllRead.isPending}
          onPress={() => markAllRead.mutate()}
        />
      )}
    </>
  );
  const footer = inbox.data?.length !== 0 && (
    <Text variant="caption" color="textMuted" align="center">
      {t("notifications.retention")}
    </Text>
  );
  const empty = (
    <EmptyState
      scene="letter"
      title={t("notifications.empty.title")}
      message={t("notifications.empty.message")}
    >
      <Button
        label={t("notifications.empty.action")}
        tone="secondary"
        onPress={() => openTab({ screen: "Feed" })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t("notifications.title")}>
      <PagedList
        query={inbox}
        getKey={({ id }) => id}
        header={header}
        footer={footer}
        empty={empty}
        renderItem={(notification, previous) => (
          <>
            {(!previous || formatDay(previous) !== formatDay(notification)) && (
              <Section title={formatDay(notification)} />
            )}
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </>
        )}
      />
    </Screen>
  );
}
