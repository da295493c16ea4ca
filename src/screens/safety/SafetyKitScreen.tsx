import { useTranslation } from "react-i18next";

import { NotificationPermissionCard } from "@/components/notifications/NotificationPermissionCard";
import { AlertContactButton } from "@/components/safety/AlertContactButton";
import { CancelPlanButton } from "@/components/safety/CancelPlanButton";
import { EmergencyCallButton } from "@/components/safety/EmergencyCallButton";
import { PlanDetailsCard } from "@/components/safety/PlanDetailsCard";
import { PlanIntroCard } from "@/components/safety/PlanIntroCard";
import { COUNTDOWN_RING_SIZE, PlanStatusCard } from "@/components/safety/PlanStatusCard";
import { SimulatedCallCard } from "@/components/safety/SimulatedCallCard";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Column, Row } from "@/components/ui/Stack";
import { useSafetyPlan } from "@/hooks/safety/useSafetyPlan";

/** Not a QueryView: the simulated call and the emergency call must work when the plan fails to load. */
function PlanSection() {
  const { t } = useTranslation();
  const { data: plan, isError, isPaused, isFetching, refetch } = useSafetyPlan();

  if (plan) {
    return (
      <>
        <PlanStatusCard plan={plan} />
        <PlanDetailsCard plan={plan} />
      </>
    );
  }
  if (plan === null) return <PlanIntroCard />;
  if (!isError && !isPaused) {
    return (
      <Card>
        <Column align="center" accessible role="progressbar" aria-label={t("common.loading")}>
          <ProgressRing size={COUNTDOWN_RING_SIZE} fraction={0} color="primary">
            <Icon name="shield" size={36} color="outlineStrong" />
          </ProgressRing>
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <Callout icon="cloud-off" message={t("safety.intro.loadFailed")} />
      <Button
        label={t("common.retry")}
        tone="secondary"
        isBusy={isFetching}
        onPress={() => void refetch()}
      />
    </Card>
  );
}

export function SafetyKitScreen() {
  const { t } = useTranslation();
  const plan = useSafetyPlan().data;
  const isArmed = plan?.state === "armed";
  const footer = (
    <Row gap="sm" align="flex-start">
      {isArmed && <AlertContactButton plan={plan} />}
      <Column isFlexible>
        <EmergencyCallButton />
      </Column>
    </Row>
  );

  return (
    <Screen title={t("safety.title")}>
      <ScrollBody footer={footer} isFooterAlwaysPinned>
        <PlanSection />
        <NotificationPermissionCard needsExactAlarms />
        <Section title={t("safety.simulatedCall.title")}>
          <SimulatedCallCard />
        </Section>
        {isArmed && <CancelPlanButton plan={plan} />}
      </ScrollBody>
    </Screen>
  );
}
