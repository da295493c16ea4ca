import { useTranslation } from "react-i18next";

import { useReceivedWaves } from "@/hooks/signal/useWaves";
import { useServerNow } from "@/hooks/useServerNow";

import { SignalCard } from "./SignalCard";
import { EXPIRY_CHECK_INTERVAL_MS, isUnexpired } from "./signalExpiry";
import { NextPageButton } from "../ui/NextPageButton";
import { Section } from "../ui/Section";

export function ReceivedWaves({ isOwnSignalActive }: { isOwnSignalActive: boolean }) {
  const { t } = useTranslation();
  const now = useServerNow(EXPIRY_CHECK_INTERVAL_MS);
  const query = useReceivedWaves();
  const waves = query.data?.filter(({ signal }) => isUnexpired(signal, now));
  if (!waves?.length) return null;
  return (
    <Section title={t("signal.wave.received")}>
      {waves.map(({ id, signal, line }) => (
        <SignalCard key={id} signal={signal} line={line} isOwnSignalActive={isOwnSignalActive} />
      ))}
      <NextPageButton query={query} />
    </Section>
  );
}
