import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

/** For the host of a gathering that has neither ended nor been cancelled. */
export function HostTools({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="user-plus"
        title={t("hosting.invitations.action")}
        onPress={() => navigation.navigate("Invitations", { gatheringId })}
      />
      <ListRow
        icon="send"
        title={t("hosting.announcements.action")}
        onPress={() => navigation.navigate("Announcements", { gatheringId })}
      />
      <ListRow
        icon="repeat"
        title={t("hosting.duplicate.action")}
        onPress={() => navigation.navigate("GatheringEditor", { sourceId: gatheringId })}
      />
    </Card>
  );
}
