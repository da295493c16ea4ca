import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConnections } from "@/hooks/connections/useConnections";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";

import { ConnectionCard } from "./ConnectionCard";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { EmptyState } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";

export function ConnectionsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  const isRealtimeAvailable = useIsRealtimeAvailable();
  const hasDisabledCalls = !isRealtimeAvailable && connections.data?.length !== 0;
  return (
    <PagedList
      query={connections}
      getKey={({ id }) => id}
      renderItem={(connection) => <ConnectionCard connection={connection} />}
      header={
        hasDisabledCalls && <Callout icon="phone-off" message={t("connections.callsUnavailable")} />
      }
      empty={
        <EmptyState
          scene="chairs"
          title={t("connections.empty.title")}
          message={t("connections.empty.message")}
        >
          <Button
            label={t("connections.empty.action")}
            onPress={() => navigation.navigate("Tabs", { screen: "Signal" })}
          />
          <Button
            label={t("agenda.browse")}
            tone="plain"
            onPress={() => navigation.navigate("Tabs", { screen: "Feed" })}
          />
        </EmptyState>
      }
    />
  );
}
