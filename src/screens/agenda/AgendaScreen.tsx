import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AppointmentList } from "@/components/appointments/AppointmentList";
import { GatheringRow } from "@/components/gatherings/GatheringRow";
import { getGatheringStatus, getGatheringTitle } from "@/components/gatherings/gatheringStatus";
import { StatusTag } from "@/components/gatherings/StatusTag";
import { TabLayout } from "@/components/shell/TabLayout";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { Tag } from "@/components/ui/Tag";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { useAgenda } from "@/hooks/gatherings/useGatherings";
import type { TabParams } from "@/navigation/params";
import { agendaSectionValues, type GatheringDetail } from "@/services/generated/api";

const EMPTY_SCENES = { going: "calendar", hosting: "chairs", past: "photos" } as const;

/** The end of a row: the album of an attended gathering, waiting requests, or the status. */
function RowAccessory({ gathering }: { gathering: GatheringDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getGatheringStatus(gathering);
  const count = gathering.pendingRequestCount;

  if (status === "ended" && (gathering.isHost || gathering.inviteState === "checkedIn")) {
    return (
      <Button
        icon="image"
        label={t("albums.open")}
        accessibilityLabel={t("albums.openFor", { title: getGatheringTitle(gathering) })}
        tone="secondary"
        isCompact
        onPress={() => navigation.navigate("Album", { gatheringId: gathering.id })}
      />
    );
  }
  if (status === "hosting" && count > 0) {
    return <Tag label={t("gatherings.status.asking", { count })} tone="accent" />;
  }
  return <StatusTag status={status} />;
}

export function AgendaScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, "Agenda">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = route.params?.section ?? "going";
  const agenda = useAgenda(section);
  const openEditor = () => navigation.navigate("GatheringEditor");

  const empty = (
    <EmptyState
      scene={EMPTY_SCENES[section]}
      title={t(`agenda.empty.${section}.title`)}
      message={t(`agenda.empty.${section}.message`)}
    >
      {section === "hosting" ? (
        <Button label={t("feed.host")} onPress={openEditor} />
      ) : (
        <Button label={t("agenda.browse")} onPress={() => tabNavigation.navigate("Feed")} />
      )}
    </EmptyState>
  );

  return (
    <TabLayout
      title={t("common.tabs.Agenda")}
      actions={
        <>
          <IconButton
            icon="key"
            label={t("agenda.enterInviteCode")}
            onPress={() => navigation.navigate("InviteCode")}
          />
          <IconButton
            icon="map"
            label={t("agenda.map.open")}
            onPress={() => navigation.navigate("AgendaMap")}
          />
        </>
      }
      tabs={
        <UnderlineTabs
          tabs={agendaSectionValues.map((value) => ({
            value,
            label: t(`agenda.sections.${value}`),
          }))}
          value={section}
          onChange={(value) => tabNavigation.setParams({ section: value })}
        />
      }
    >
      <PagedList
        key={section}
        query={agenda}
        getKey={({ id }) => id}
        renderItem={(gathering, previous) => (
          <>
            {section === "going" && !previous && <Section title={t("feed.pages.gatherings")} />}
            <GatheringRow gathering={gathering}>
              <RowAccessory gathering={gathering} />
            </GatheringRow>
          </>
        )}
        header={section === "going" && <AppointmentList />}
        empty={empty}
      />
      {section === "hosting" && Boolean(agenda.data?.length) && (
        <FloatingButton icon="plus" label={t("feed.host")} onPress={openEditor} />
      )}
    </TabLayout>
  );
}
