import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ConnectionsPage } from "@/components/connections/ConnectionsPage";
import { ListingResponsesPage } from "@/components/listings/ListingResponsesPage";
import { TabLayout } from "@/components/shell/TabLayout";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { VoicemailPage } from "@/components/voicemail/VoicemailPage";
import { usePendingResponseCount } from "@/hooks/listings/usePendingResponseCount";
import { useUnheardVoicemailCount } from "@/hooks/voicemail/useUnheardVoicemailCount";
import type { TabParams } from "@/navigation/params";

const PAGES = ["connections", "responses", "voicemail"] as const;
/** The three full labels, with their badges, need this width. */
const FULL_LABELS_MIN_WIDTH = 375;

export function ConnectionsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, "Connections">) {
  const { t } = useTranslation();
  const page = route.params?.page ?? "connections";
  const labelSet = useWindowDimensions().width < FULL_LABELS_MIN_WIDTH ? "shortPages" : "pages";
  const badgeCounts = {
    connections: 0,
    responses: usePendingResponseCount(),
    voicemail: useUnheardVoicemailCount(),
  };

  return (
    <TabLayout
      title={t("connections.title")}
      tabs={
        <UnderlineTabs
          tabs={PAGES.map((value) => ({
            value,
            label: t(`connections.${labelSet}.${value}`),
            badgeCount: badgeCounts[value],
          }))}
          value={page}
          onChange={(value) => navigation.setParams({ page: value })}
        />
      }
    >
      {page === "connections" && <ConnectionsPage />}
      {page === "responses" && <ListingResponsesPage />}
      {page === "voicemail" && <VoicemailPage />}
    </TabLayout>
  );
}
