import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useIsCheckInQueued } from "@/hooks/safety/useSafetyCheckIn";
import { useSafetyPlan } from "@/hooks/safety/useSafetyPlan";
import { useServerNow } from "@/hooks/useServerNow";
import type { SafetyPlanDetail } from "@/services/generated/api";

import { COUNTDOWN_INTERVAL_MS, getCountdown } from "./countdown";
import { ActivityBar } from "../ui/ActivityBar";
import { Text } from "../ui/Text";
import { tones } from "../ui/tones";

function CountdownBar({ plan, onPress }: { plan: SafetyPlanDetail; onPress: () => void }) {
  const { t } = useTranslation();
  const { isDue, text } = getCountdown(plan, useServerNow(COUNTDOWN_INTERVAL_MS));
  const tone = isDue ? "accent" : "secondary";
  return (
    <ActivityBar
      icon="shield"
      label={t(isDue ? "safety.bar.due" : "safety.bar.armed")}
      tone={tone}
      onPress={onPress}
    >
      <Text variant="mono" color={tones[tone].foreground}>
        {text}
      </Text>
    </ActivityBar>
  );
}

export function SafetyActivityBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useSafetyPlan().data;
  const isQueued = useIsCheckInQueued(plan?.id);
  const openSafetyKit = () => navigation.navigate("SafetyKit");

  if (!plan) return null;
  if (isQueued) {
    const label = t("safety.bar.queued");
    return <ActivityBar icon="clock" label={label} tone="warning" onPress={openSafetyKit} />;
  }
  if (plan.alertDelivery) {
    const label = t(`safety.alert.titles.${plan.alertDelivery}`, { contactName: plan.contactName });
    return (
      <ActivityBar icon="alert-triangle" label={label} tone="danger" onPress={openSafetyKit} />
    );
  }
  return <CountdownBar plan={plan} onPress={openSafetyKit} />;
}
