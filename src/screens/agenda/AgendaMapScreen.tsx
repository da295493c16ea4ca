import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { ClusterMap } from "@/components/agenda/ClusterMap";
import { VenueCard } from "@/components/agenda/VenueCard";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { type MappedGathering, useMappedGatherings } from "@/hooks/agenda/useMappedGatherings";
import { openTab } from "@/navigation/stack";

export function AgendaMapScreen() {
  const { t } = useTranslation();
  const query = useMappedGatherings();

  function renderGatherings(items: MappedGathering[]) {
    if (items.length === 0) {
      return (
        <ScrollBody>
          <EmptyState
            scene="calendar"
            title={t("agenda.map.empty.title")}
            message={t("agenda.map.empty.message")}
          >
            <Button label={t("agenda.browse")} onPress={() => openTab({ screen: "Feed" })} />
          </EmptyState>
        </ScrollBody>
      );
    }
    const MapComponent = getAdapters().Map;
    if (MapComponent) return <ClusterMap MapComponent={MapComponent} items={items} />;
    return (
      <ScrollBody>
        <Callout icon="map" message={t("agenda.map.unavailable")} />
        {items.map((item) => (
          <VenueCard key={item.gathering.id} item={item} />
        ))}
      </ScrollBody>
    );
  }

  return (
    <Screen title={t("agenda.map.title")}>
      <QueryView query={query}>{renderGatherings}</QueryView>
    </Screen>
  );
}
