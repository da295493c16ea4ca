import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { useNearbySignals } from "@/hooks/signal/useNearbySignals";
import { useServerNow } from "@/hooks/useServerNow";
import { describeError } from "@/services/errors";
import { showDialog } from "@/stores/dialog.store";
import { sizes, spacing } from "@/theme/tokens";

import { SignalCard } from "./SignalCard";
import { EXPIRY_CHECK_INTERVAL_MS, isUnexpired } from "./signalExpiry";
import { SignalNotice } from "./SignalNotice";
import { Icon } from "../ui/Icon";
import { NextPageButton } from "../ui/NextPageButton";
import { Skeleton } from "../ui/Skeleton";
import { SpringPressable } from "../ui/SpringPressable";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

function DistanceExplainerButton() {
  const { t } = useTranslation();
  const title = t("signal.nearby.blurred");
  return (
    <SpringPressable
      label={title}
      style={styles.explainer}
      onPress={() =>
        showDialog({
          title,
          message: t("signal.nearby.explainer"),
          actions: [],
          dismissLabel: t("common.done"),
        })
      }
    >
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      <Icon name="info" size={14} color="textMuted" />
    </SpringPressable>
  );
}

interface NearbyListProps {
  geohash: string;
  isOwnSignalActive: boolean;
}

export function NearbyList({ geohash, isOwnSignalActive }: NearbyListProps) {
  const { t } = useTranslation();
  const now = useServerNow(EXPIRY_CHECK_INTERVAL_MS);
  const query = useNearbySignals(geohash);

  if (!query.data) {
    if (query.isPaused) return null;
    if (!query.error) return <Skeleton />;
    return (
      <SignalNotice
        title={t("common.errorTitle")}
        message={describeError(query.error)}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
    );
  }

  // ReceivedWaves shows the members who have waved.
  const signals = query.data.filter(
    (signal) => signal.relation !== "waveReceived" && isUnexpired(signal, now),
  );
  if (signals.length === 0 && !query.hasNextPage) {
    return (
      <SignalNotice
        title={t("signal.nearby.emptyTitle")}
        message={t("signal.nearby.emptyMessage")}
      />
    );
  }

  return (
    <Column gap="none">
      <Row gap="none" justify="space-between" isWrapping>
        <Text variant="label" color="textMuted" role="heading">
          {t(query.hasNextPage ? "signal.nearby.countAtLeast" : "signal.nearby.count", {
            count: signals.length,
          })}
        </Text>
        <DistanceExplainerButton />
      </Row>
      <Column gap="sm">
        {signals.map((signal) => (
          <SignalCard key={signal.id} signal={signal} isOwnSignalActive={isOwnSignalActive} />
        ))}
        <NextPageButton query={query} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  explainer: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
