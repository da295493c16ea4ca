import { useTranslation } from "react-i18next";

import { useIsCheckInQueued, useSafetyCheckIn } from "@/hooks/safety/useSafetyCheckIn";
import { useExtendSafetyPlan } from "@/hooks/safety/useSafetyPlanActions";
import { useServerNow } from "@/hooks/useServerNow";
import type { AlertDelivery, SafetyPlanDetail } from "@/services/generated/api";
import { openDialer, openSmsComposer } from "@/services/telephony";
import { useIsOffline } from "@/stores/connectivity.store";

import { COUNTDOWN_INTERVAL_MS, formatPlanTime, getCountdown } from "./countdown";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ProgressRing } from "../ui/ProgressRing";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export const COUNTDOWN_RING_SIZE = 176;
const ALERT_RING_SIZE = 120;
const MAX_RING_FONT_SCALE = 1.15;

function Countdown({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const now = useServerNow(COUNTDOWN_INTERVAL_MS);
  const { isDue, fraction, text } = getCountdown(plan, now);
  return (
    <Column align="center">
      <ProgressRing
        size={COUNTDOWN_RING_SIZE}
        fraction={fraction}
        color={isDue ? "accent" : "primary"}
      >
        <Text variant="monoLarge" role="timer" maxFontSizeMultiplier={1}>
          {text}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
          {t(isDue ? "safety.timer.untilAlert" : "safety.timer.untilCheckIn")}
        </Text>
      </ProgressRing>
      <Text variant="caption" color="textMuted" align="center">
        {t("safety.timer.explanation", {
          time: formatPlanTime(plan.alertAt, now),
          contactName: plan.contactName,
        })}
      </Text>
    </Column>
  );
}

function AlertStatus({ plan, delivery }: { plan: SafetyPlanDetail; delivery: AlertDelivery }) {
  const { t } = useTranslation();
  return (
    <>
      <Column align="center">
        <ProgressRing size={ALERT_RING_SIZE} fraction={1} color="danger">
          <Icon name="alert-triangle" size={32} color="danger" />
          <Text variant="label" color="danger" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
            {t("safety.alert.tag")}
          </Text>
        </ProgressRing>
        <Text variant="title" role="heading" aria-live="assertive" align="center">
          {t(`safety.alert.titles.${delivery}`, { contactName: plan.contactName })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t("safety.alert.message")}
        </Text>
      </Column>
      {delivery === "failing" && (
        <Callout tone="danger" icon="alert-circle" message={t("safety.alert.failing")} />
      )}
    </>
  );
}

function QueuedCheckIn({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const { contactName, contactPhone, state } = plan;
  const message = t(state === "armed" ? "safety.timer.queued" : "safety.alert.queued", {
    contactName,
  });
  return (
    <>
      <Callout tone="warning" icon="clock" message={message} />
      <Button
        label={t("safety.timer.textContact", { contactName })}
        icon="message-circle"
        tone="secondary"
        onPress={() => openSmsComposer(contactPhone, t("safety.timer.safeMessage"))}
      />
    </>
  );
}

function PlanButtons({ plan }: { plan: SafetyPlanDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isQueued = useIsCheckInQueued(plan.id);
  const checkIn = useSafetyCheckIn();
  const extend = useExtendSafetyPlan(plan);
  const isArmed = plan.state === "armed";

  if (isQueued && !checkIn.isPending) return <QueuedCheckIn plan={plan} />;
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Button
          label={t("safety.timer.checkIn")}
          isFlexible
          isBusy={checkIn.isPending}
          onPress={() => checkIn.mutate(plan.id)}
        />
        {isArmed && (
          <Button
            label={t("safety.timer.extend")}
            tone="secondary"
            isBusy={extend.isPending}
            isDisabled={isOffline}
            onPress={() => extend.mutate()}
          />
        )}
      </Row>
      {!isArmed && (
        <Button
          label={t("safety.alert.callContact", { contactName: plan.contactName })}
          icon="phone"
          tone="secondary"
          onPress={() => openDialer(plan.contactPhone)}
        />
      )}
      {isOffline && isArmed && <Callout icon="wifi-off" message={t("safety.timer.offline")} />}
    </Column>
  );
}

export function PlanStatusCard({ plan }: { plan: SafetyPlanDetail }) {
  return (
    <Card>
      {plan.alertDelivery ? (
        <AlertStatus plan={plan} delivery={plan.alertDelivery} />
      ) : (
        <Countdown plan={plan} />
      )}
      <PlanButtons plan={plan} />
    </Card>
  );
}
