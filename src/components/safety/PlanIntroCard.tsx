import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useProfile } from "@/hooks/profile/useAccount";
import { useIsOffline } from "@/stores/connectivity.store";

import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ProgressRing } from "../ui/ProgressRing";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

const RING_SIZE = 96;
const RING_FRACTION = 0.7;

export function PlanIntroCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const status = useProfile()?.status;
  const isRestricted = status !== undefined && status !== "active";

  return (
    <Card>
      <Column align="center">
        <ProgressRing size={RING_SIZE} fraction={RING_FRACTION} color="primary">
          <Icon name="shield" size={36} color="primary" />
        </ProgressRing>
        <Text variant="title" role="heading" align="center">
          {t("safety.intro.title")}
        </Text>
        <Text color="textMuted" align="center">
          {t("safety.intro.message")}
        </Text>
      </Column>
      <Button
        label={t("safety.intro.create")}
        isDisabled={isOffline || isRestricted}
        onPress={() => navigation.navigate("SafetyPlanEditor")}
      />
      {isRestricted && <Callout icon="lock" message={t("safety.intro.restricted")} />}
      {isOffline && <Callout icon="wifi-off" message={t("common.offline.actionDisabled")} />}
    </Card>
  );
}
