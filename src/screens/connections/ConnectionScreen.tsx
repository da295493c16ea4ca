import { useTranslation } from "react-i18next";

import { ConnectionAppointments } from "@/components/appointments/ConnectionAppointments";
import { CallButton } from "@/components/calls/CallButton";
import { RemoveConnectionButton } from "@/components/connections/RemoveConnectionButton";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { useConnection } from "@/hooks/connections/useConnections";
import type { ScreenProps } from "@/navigation/params";
import type { ConnectionSource } from "@/services/generated/api";
import { formatDate } from "@/utils/dates";

const SOURCE_ICONS: Record<ConnectionSource, IconName> = {
  wave: "sun",
  listing: "book-open",
  gathering: "users",
};

export function ConnectionScreen({ route }: ScreenProps<"Connection">) {
  const { t } = useTranslation();
  const { connectionId } = route.params;
  const query = useConnection(connectionId);
  const member = query.data?.profile;

  return (
    <Screen
      title={t("connections.detailTitle")}
      action={
        member && (
          <ReportMenuButton
            targetType="user"
            targetId={member.id}
            alias={member.alias}
            tone="surface"
          />
        )
      }
    >
      <QueryView query={query}>
        {({ profile, source, createdAt }) => (
          <ScrollBody>
            <ProfileCard profile={profile}>
              <CallButton connectionId={connectionId} peer={profile} variant="call" />
              <Text variant="caption" color="textMuted" align="center">
                {t("connections.privacy")}
              </Text>
            </ProfileCard>
            <ConnectionAppointments connectionId={connectionId} />
            <Card padding="md">
              <ListRow
                icon={SOURCE_ICONS[source]}
                title={t(`connections.sources.${source}`)}
                subtitle={t("connections.since", { date: formatDate(createdAt, "d MMMM yyyy") })}
              />
            </Card>
            <RemoveConnectionButton connectionId={connectionId} alias={profile.alias} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
