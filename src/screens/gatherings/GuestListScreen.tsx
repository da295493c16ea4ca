import { useTranslation } from "react-i18next";

import { GatheringRow } from "@/components/gatherings/GatheringRow";
import { isClosed } from "@/components/gatherings/gatheringStatus";
import { RequestCard } from "@/components/gatherings/RequestCard";
import { SeatedGuestRow } from "@/components/gatherings/SeatedGuestRow";
import { Callout } from "@/components/ui/Callout";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Column, Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useGathering, useGuests } from "@/hooks/gatherings/useGatherings";
import type { ScreenProps } from "@/navigation/params";
import type { GatheringDetail } from "@/services/generated/api";

function SeatFigures({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const figures = [
    {
      label: t("gatherings.guests.going"),
      count: gathering.capacity - gathering.availableSeatCount,
    },
    { label: t("gatherings.guests.asking"), count: gathering.pendingRequestCount },
    { label: t("gatherings.guests.seatsLeft"), count: gathering.availableSeatCount },
  ];
  return (
    <Card padding="md">
      <Row align="flex-start">
        {figures.map(({ label, count }) => (
          <Column key={label} gap="none" align="center" isFlexible accessible>
            <Text variant="monoLarge">{count}</Text>
            <Text variant="label" color="textMuted" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function SeatedGuests({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  // One page holds them all: capacity is at most the page size.
  const guests = useGuests(gathering.id, true).data;
  if (!guests?.length) return null;
  return (
    <Section title={t("gatherings.guests.going")}>
      <Card>
        {guests.map((guest) => (
          <SeatedGuestRow key={guest.inviteId} gathering={gathering} guest={guest} />
        ))}
      </Card>
    </Section>
  );
}

export function GuestListScreen({ route, navigation }: ScreenProps<"GuestList">) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const gatheringQuery = useGathering(gatheringId);
  const requests = useGuests(gatheringId, false);
  const action = gatheringQuery.data && !isClosed(gatheringQuery.data) && (
    <IconButton
      icon="edit-2"
      label={t("gatherings.detail.edit")}
      onPress={() => navigation.navigate("GatheringEditor", { gatheringId })}
    />
  );

  return (
    <Screen title={t("gatherings.guests.title")} action={action}>
      <QueryView query={gatheringQuery}>
        {(gathering) => (
          <PagedList
            query={requests}
            getKey={({ inviteId }) => inviteId}
            renderItem={(guest) => <RequestCard gathering={gathering} guest={guest} />}
            header={
              <>
                <GatheringRow gathering={gathering}>
                  {gathering.visibility === "invite" && (
                    <Tag label={t("gatherings.inviteOnly")} icon="lock" />
                  )}
                </GatheringRow>
                <SeatFigures gathering={gathering} />
                {gathering.state === "full" && (
                  <Callout icon="users" message={t("gatherings.guests.full")} />
                )}
                <Section title={t("gatherings.guests.requests")} />
              </>
            }
            empty={<Text color="textMuted">{t("gatherings.guests.noRequests")}</Text>}
            footer={<SeatedGuests gathering={gathering} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
