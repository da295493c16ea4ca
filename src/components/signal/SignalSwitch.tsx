import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useEndSignal } from "@/hooks/signal/useOwnSignal";
import { useSignalActivation } from "@/hooks/signal/useSignalActivation";
import { useServerNow } from "@/hooks/useServerNow";
import type { OwnSignal } from "@/services/generated/api";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";
import { radius, spacing } from "@/theme/tokens";
import { formatDuration, formatTime } from "@/utils/dates";

import { SignalGlow } from "./SignalGlow";
import { Lamp } from "../art/Lamp";
import { ProgressRing } from "../ui/ProgressRing";
import { SpringPressable } from "../ui/SpringPressable";
import { Text } from "../ui/Text";

const RING_SIZE = 196;
const DISC_SIZE = 158;
const LAMP_SIZE = 58;
const SECOND_MS = 1000;

function ActiveDial({ signal }: { signal: OwnSignal }) {
  const now = useServerNow(SECOND_MS);
  const expiresAt = Date.parse(signal.expiresAt);
  const durationMs = expiresAt - Date.parse(signal.startedAt);
  // Starts at 59:59, since "1:00:00" does not fit the disc.
  const remainingMs = Math.min(expiresAt - now, durationMs - SECOND_MS);
  return (
    <ProgressRing size={RING_SIZE} fraction={remainingMs / durationMs} color="accent">
      <SignalGlow />
      <View style={styles.disc(true)}>
        <Lamp size={LAMP_SIZE} color="onAccent" />
        <Text variant="monoLarge" color="onAccent" maxFontSizeMultiplier={1.2}>
          {formatDuration(remainingMs)}
        </Text>
      </View>
    </ProgressRing>
  );
}

function InactiveDial({ isBusy }: { isBusy: boolean }) {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return (
    <ProgressRing size={RING_SIZE} fraction={0} color="accent">
      <View style={styles.disc(false)}>
        <Lamp size={LAMP_SIZE} color="onPrimary" />
        {isBusy ? (
          <ActivityIndicator color={theme.colors.onPrimary} aria-hidden />
        ) : (
          <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {t("signal.switchOn")}
          </Text>
        )}
      </View>
    </ProgressRing>
  );
}

export function SignalSwitch({ signal }: { signal: OwnSignal | null }) {
  const { t } = useTranslation();
  const isAvailable = useIsRealtimeAvailable();
  const activation = useSignalActivation();
  const end = useEndSignal();
  const isBusy = activation.isPending || end.isPending;

  return (
    <SpringPressable
      role="switch"
      label={t("signal.switchLabel")}
      accessibilityHint={
        signal ? t("signal.endsAt", { time: formatTime(signal.expiresAt) }) : undefined
      }
      aria-checked={signal !== null}
      aria-busy={isBusy}
      disabled={!isAvailable || isBusy}
      onPress={signal ? () => end.mutate() : activation.activate}
      style={styles.control(isAvailable)}
    >
      {signal ? <ActiveDial signal={signal} /> : <InactiveDial isBusy={isBusy} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  control: (isAvailable: boolean) => ({
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radius.round,
    opacity: isAvailable ? 1 : 0.45,
  }),
  disc: (isActive: boolean) => ({
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: isActive ? theme.colors.accent : theme.colors.primary,
  }),
}));
