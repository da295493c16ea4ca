import { useTranslation } from "react-i18next";

import { AttendeesOnly } from "@/components/albums/AttendeesOnly";
import { CandidateRow } from "@/components/albums/CandidateRow";
import { Scene } from "@/components/art/Scene";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAttendeeSelections, useSetOptIn } from "@/hooks/albums/useAttendeeSelections";
import type { ScreenProps } from "@/navigation/params";
import { hasErrorCode } from "@/services/errors";
import type { SelectionOverview } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";
import { formatDate } from "@/utils/dates";

const STEPS = [
  { name: "optIn", icon: "edit-3" },
  { name: "select", icon: "eye-off" },
  { name: "match", icon: "phone" },
] as const;

interface OverviewProps {
  gatheringId: string;
  overview: SelectionOverview;
}

/** The closing time, or the reason that the buttons are disabled. */
function AvailabilityNote({ closesAt }: { closesAt: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Text variant="caption" color="textMuted" align="center">
      {isOffline
        ? t("common.offline.actionDisabled")
        : t("albums.selection.closesAt", { date: formatDate(closesAt, "EEEE d MMMM, HH:mm") })}
    </Text>
  );
}

function Introduction({ gatheringId, overview }: OverviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const optIn = useSetOptIn(gatheringId);
  const footer = (
    <>
      <AvailabilityNote closesAt={overview.closesAt} />
      <Button
        label={t("albums.selection.optIn")}
        isBusy={optIn.isPending}
        isDisabled={isOffline}
        onPress={() => optIn.mutate(true)}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Column align="center">
        <Scene name="chairs" />
        <Text variant="title" align="center" role="heading">
          {t("albums.selection.intro.title")}
        </Text>
        <Text color="textMuted" align="center">
          {t("albums.selection.intro.message")}
        </Text>
      </Column>
      <Card>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`albums.selection.intro.${name}Title`)}
            subtitle={t(`albums.selection.intro.${name}Message`)}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}

function CandidateList({ gatheringId, overview: { candidates, closesAt } }: OverviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const optIn = useSetOptIn(gatheringId);

  function confirmOptOut() {
    showDialog({
      title: t("albums.selection.optOutTitle"),
      message: t("albums.selection.optOutMessage"),
      actions: [
        { label: t("albums.selection.optOut"), tone: "danger", onPress: () => optIn.mutate(false) },
      ],
    });
  }

  return (
    <ScrollBody>
      {candidates.length === 0 ? (
        <EmptyState
          scene="porch"
          title={t("albums.selection.empty.title")}
          message={t("albums.selection.empty.message")}
        />
      ) : (
        <>
          <Text variant="title" role="heading">
            {t("albums.selection.listTitle")}
          </Text>
          <Callout icon="eye-off" message={t("albums.selection.privacy")} />
        </>
      )}
      {candidates.map((candidate) => (
        <CandidateRow key={candidate.profile.id} gatheringId={gatheringId} candidate={candidate} />
      ))}
      <AvailabilityNote closesAt={closesAt} />
      <Button
        label={t("albums.selection.optOut")}
        tone="plain"
        isBusy={optIn.isPending}
        isDisabled={isOffline}
        onPress={confirmOptOut}
      />
    </ScrollBody>
  );
}

export function AttendeeSelectionScreen({ route, navigation }: ScreenProps<"AttendeeSelection">) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const query = useAttendeeSelections(gatheringId);

  function renderOverview(overview: SelectionOverview) {
    const { phase, isOptedIn } = overview;
    if (isOptedIn) return <CandidateList gatheringId={gatheringId} overview={overview} />;
    if (phase === "open") return <Introduction gatheringId={gatheringId} overview={overview} />;
    return (
      <ScrollBody>
        <EmptyState
          scene="calendar"
          title={t(`albums.selection.${phase}.title`)}
          message={t(`albums.selection.${phase}.message`)}
        >
          <Button label={t("albums.denied.action")} tone="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollBody>
    );
  }

  const denied = hasErrorCode(query.error, "forbidden") ? (
    <AttendeesOnly message={t("albums.selection.deniedMessage")} />
  ) : undefined;

  return (
    <Screen title={t("albums.selection.title")}>
      <QueryView query={query} unavailable={denied}>
        {renderOverview}
      </QueryView>
    </Screen>
  );
}
