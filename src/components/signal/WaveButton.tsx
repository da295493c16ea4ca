import { useTranslation } from "react-i18next";

import { useSignalActivation } from "@/hooks/signal/useSignalActivation";
import { useSendWave } from "@/hooks/signal/useWaves";
import type { NearbySignal, WaveLine } from "@/services/generated/api";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";
import { showDialog } from "@/stores/dialog.store";

import { Button } from "../ui/Button";

const LINES: WaveLine[] = ["hello", "coffee", "walk", "interests"];

interface WaveButtonProps {
  signal: NearbySignal;
  isOwnSignalActive: boolean;
}

/** "Say hello" or "Wave back". With the member's own signal off, it first offers to start it. */
export function WaveButton({ signal, isOwnSignalActive }: WaveButtonProps) {
  const { t } = useTranslation();
  const isAvailable = useIsRealtimeAvailable();
  const wave = useSendWave(signal);
  const activation = useSignalActivation(beginWave);
  const isReturn = signal.relation === "waveReceived";
  const { alias } = signal;

  function beginWave() {
    if (isReturn) return wave.mutate("hello");
    showDialog({
      title: t("signal.wave.sendTo", { alias }),
      message: t("signal.wave.linePrompt"),
      actions: LINES.map((line) => ({
        label: t(`signal.wave.lines.${line}`),
        onPress: () => wave.mutate(line),
      })),
    });
  }

  function offerActivation() {
    showDialog({
      title: t("signal.wave.needsSignalTitle"),
      message: t("signal.wave.needsSignalMessage"),
      actions: [{ label: t("signal.switchOn"), tone: "primary", onPress: activation.activate }],
    });
  }

  return (
    <Button
      label={t(isReturn ? "signal.wave.return" : "signal.wave.send")}
      accessibilityLabel={t(isReturn ? "signal.wave.returnTo" : "signal.wave.sendTo", { alias })}
      tone={isReturn ? "accent" : "secondary"}
      isCompact
      isBusy={wave.isPending || activation.isPending}
      isDisabled={!isAvailable}
      onPress={isOwnSignalActive ? beginWave : offerActivation}
    />
  );
}
