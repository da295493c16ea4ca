import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import { Scene } from "@/components/art/Scene";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { useServerNow } from "@/hooks/useServerNow";
import type { ScreenProps } from "@/navigation/params";
import type { GatheringDetail } from "@/services/generated/api";
import { createPhoneAwaySession, startPhoneAway } from "@/stores/phoneAway.store";
import { showToast } from "@/stores/toast.store";
import { formatTime } from "@/utils/dates";

/** Android has a settings page for Do Not Disturb. iOS has no public link to Focus. */
function DoNotDisturbRow() {
  const { t } = useTranslation();
  const isAndroid = Platform.OS === "android";

  function openSettings() {
    getAdapters()
      .system.openDoNotDisturbSettings()
      .catch(() => showToast(t("phoneAway.offer.settingsFailed"), "error"));
  }

  return (
    <ListRow
      icon="moon"
      title={t("phoneAway.offer.doNotDisturb")}
      subtitle={t(isAndroid ? "phoneAway.offer.doNotDisturbHint" : "phoneAway.offer.focusHint")}
      onPress={isAndroid ? openSettings : undefined}
    />
  );
}

interface OfferProps {
  gathering: GatheringDetail;
  onAccept: () => void;
  onDecline: () => void;
}

function Offer({ gathering, onAccept, onDecline }: OfferProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { endAt, timeZone, phonesAwaySuggested, isHost, state } = gathering;

  if (state === "cancelled" || now >= Date.parse(endAt)) {
    return (
      <ScrollBody>
        <EmptyState
          scene="closedDoor"
          title={t("phoneAway.offer.endedTitle")}
          message={t("phoneAway.offer.endedMessage")}
        />
      </ScrollBody>
    );
  }

  const isSuggested = phonesAwaySuggested && !isHost;
  const footer = (
    <>
      <Button label={t("phoneAway.offer.start")} onPress={onAccept} />
      <Button label={t("common.notNow")} tone="plainMuted" onPress={onDecline} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <Column gap="sm" align="center">
        <Scene name="chairs" />
        <Text variant="title" role="heading" align="center">
          {t("phoneAway.offer.heading")}
        </Text>
        <Text color="textMuted" align="center">
          {t(isSuggested ? "phoneAway.offer.suggested" : "phoneAway.offer.optional")}
        </Text>
      </Column>
      <Card>
        <ListRow
          icon="bell-off"
          title={t("phoneAway.offer.quiet")}
          subtitle={t("phoneAway.offer.quietHint", { time: formatTime(endAt, timeZone) })}
        />
        <ListRow
          icon="shield"
          title={t("phoneAway.offer.safety")}
          subtitle={t("phoneAway.offer.safetyHint")}
        />
        <DoNotDisturbRow />
      </Card>
    </ScrollBody>
  );
}

export function PhoneAwayOfferScreen({ route, navigation }: ScreenProps<"PhoneAwayOffer">) {
  const { t } = useTranslation();
  const query = useGathering(route.params.gatheringId);

  function acceptOffer(gathering: GatheringDetail) {
    startPhoneAway(createPhoneAwaySession(gathering));
    navigation.replace("PhoneAway");
  }

  return (
    <Screen title={t("phoneAway.offer.title")}>
      <QueryView query={query}>
        {(gathering) => (
          <Offer
            gathering={gathering}
            onAccept={() => acceptOffer(gathering)}
            onDecline={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
