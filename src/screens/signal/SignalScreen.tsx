import { useTranslation } from "react-i18next";

import { TabLayout } from "@/components/shell/TabLayout";
import { NearbySection } from "@/components/signal/NearbySection";
import { ReceivedWaves } from "@/components/signal/ReceivedWaves";
import { SignalSummary } from "@/components/signal/SignalSummary";
import { SignalSwitch } from "@/components/signal/SignalSwitch";
import { Callout } from "@/components/ui/Callout";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useOwnSignal } from "@/hooks/signal/useOwnSignal";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";

export function SignalScreen() {
  const { t } = useTranslation();
  const ownSignal = useOwnSignal();
  const isAvailable = useIsRealtimeAvailable();

  return (
    <TabLayout title={t("signal.title")}>
      <QueryView query={ownSignal}>
        {(signal) => (
          <ScrollBody>
            <SignalSwitch signal={signal} />
            <SignalSummary isActive={signal !== null} />
            {!isAvailable && (
              <Callout
                tone="warning"
                icon="wifi-off"
                message={t(signal ? "signal.disconnectedWhileOn" : "signal.disconnected")}
              />
            )}
            <ReceivedWaves isOwnSignalActive={signal !== null} />
            <NearbySection isOwnSignalActive={signal !== null} />
          </ScrollBody>
        )}
      </QueryView>
    </TabLayout>
  );
}
