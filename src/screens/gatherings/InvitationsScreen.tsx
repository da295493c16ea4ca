import { useTranslation } from "react-i18next";

import { InviteLinkCard } from "@/components/gatherings/InviteLinkCard";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MemberRow } from "@/components/ui/MemberRow";
import { PagedList } from "@/components/ui/PagedList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { useInviteConnection, useInvitees, useInviteLink } from "@/hooks/gatherings/useInvitations";
import type { ScreenProps } from "@/navigation/params";
import type { Invitee } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

function InviteeCard({ gatheringId, invitee }: { gatheringId: string; invitee: Invitee }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { id, alias, publicInterests } = invitee.profile;
  const invite = useInviteConnection(gatheringId, id);
  return (
    <Card padding="md">
      <MemberRow alias={alias} interests={publicInterests}>
        <Row gap="none">
          {invitee.isInvited ? (
            <Tag label={t("hosting.invitations.invited")} icon="check" />
          ) : (
            <Button
              label={t("hosting.invitations.invite")}
              accessibilityLabel={t("hosting.invitations.inviteMember", { alias })}
              tone="secondary"
              isCompact
              isDisabled={isOffline}
              isBusy={invite.isPending}
              onPress={() => invite.mutate()}
            />
          )}
          <ReportMenuButton targetType="user" targetId={id} alias={alias} />
        </Row>
      </MemberRow>
    </Card>
  );
}

export function InvitationsScreen({ route }: ScreenProps<"Invitations">) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const gathering = useGathering(gatheringId).data;
  const link = useInviteLink(gatheringId);
  const invitees = useInvitees(gatheringId);

  return (
    <Screen title={t("hosting.invitations.title")}>
      <QueryView query={link}>
        {({ code }) => (
          <PagedList
            query={invitees}
            getKey={({ profile }) => profile.id}
            renderItem={(invitee) => <InviteeCard gatheringId={gatheringId} invitee={invitee} />}
            header={
              <>
                {gathering && <InviteLinkCard gathering={gathering} code={code} />}
                <Section title={t("hosting.invitations.connections")} />
              </>
            }
            empty={<Text color="textMuted">{t("hosting.invitations.noConnections")}</Text>}
          />
        )}
      </QueryView>
    </Screen>
  );
}
