import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConnections } from "@/hooks/connections/useConnections";

import { ConnectionCard } from "./ConnectionCard";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";

export function ConnectionsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  return (
    <PagedList
      query={connections}
      getKey={({ id }) => id}
      renderItem={(connection) => <ConnectionCard key={connection.id} connection={connection} />}
      empty={
        <EmptyState
          scene="chairs"
          title={t("connections.empty.title")}
          message={t("connections.empty.message")}
        >
          <Button
            label={t("connections.empty.action")}
            tone="secondary"
            onPress={() => navigation.navigate("Tabs", { screen: "Signal" })}
          />
        </EmptyState>
      }
    />
  );
}
