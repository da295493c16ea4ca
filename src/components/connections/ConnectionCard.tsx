import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ConnectionDetail } from "@/services/generated/api";

import { CallButton } from "../calls/CallButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { SpringPressable } from "../ui/SpringPressable";
import { Column, Row } from "../ui/Stack";

export function ConnectionCard({ connection }: { connection: ConnectionDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: connectionId, profile } = connection;
  return (
    <Card padding="md">
      <Row gap="xs">
        <Column isFlexible>
          <SpringPressable
            label={profile.alias}
            onPress={() => navigation.navigate("Connection", { connectionId })}
          >
            <MemberRow alias={profile.alias} interests={profile.publicInterests} />
          </SpringPressable>
        </Column>
        <ReportMenuButton targetType="user" targetId={profile.id} alias={profile.alias} />
      </Row>
      <Row gap="sm">
        <Button
          label={t("connections.scheduleCall")}
          accessibilityLabel={`${t("connections.scheduleCall")}, ${profile.alias}`}
          tone="neutral"
          icon="calendar"
          isCompact
          isFlexible
          onPress={() => navigation.navigate("AppointmentEditor", { connectionId, kind: "call" })}
        />
        <CallButton connectionId={connectionId} peer={profile} variant="icon" />
      </Row>
    </Card>
  );
}
