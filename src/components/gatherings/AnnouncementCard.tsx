import type { AnnouncementDetail } from "@/services/generated/api";
import { formatDate } from "@/utils/dates";

import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function AnnouncementCard({ announcement }: { announcement: AnnouncementDetail }) {
  const { body, createdAt } = announcement;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="monoLabel" color="onAccentContainer">
          {formatDate(createdAt, "EEE d MMM · HH:mm")}
        </Text>
        <Text variant="prose">{body}</Text>
      </Column>
    </Card>
  );
}
