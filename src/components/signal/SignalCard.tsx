import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import type { NearbySignal, WaveLine } from "@/services/generated/api";
import { spacing } from "@/theme/tokens";

import { WaveButton } from "./WaveButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

interface SignalCardProps {
  signal: NearbySignal;
  /** The line of the wave that this member sent to the viewer. */
  line?: WaveLine;
  isOwnSignalActive: boolean;
}

export function SignalCard({ signal, line, isOwnSignalActive }: SignalCardProps) {
  const { t } = useTranslation();
  const { alias, relation } = signal;
  return (
    <Card padding="md">
      <Row gap="sm" justify="flex-end" isWrapping>
        <Row accessible style={styles.member}>
          <Avatar alias={alias} />
          <Column gap="none" isFlexible>
            <Row gap="none" align="baseline" isWrapping style={styles.heading}>
              <Text variant="bodyStrong">{alias}</Text>
              <Text variant="mono" color="textMuted">
                {t(`signal.bands.${signal.distanceBand}`)}
              </Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {signal.publicInterests.map((name) => t(`interests.${name}`)).join(" · ")}
            </Text>
          </Column>
        </Row>
        <Row gap="none">
          {relation === "waveSent" && <Tag icon="check" label={t("signal.wave.sent")} />}
          {relation === "connected" && <Tag tone="secondary" label={t("signal.wave.connected")} />}
          {(relation === "none" || relation === "waveReceived") && (
            <WaveButton signal={signal} isOwnSignalActive={isOwnSignalActive} />
          )}
          <ReportMenuButton targetType="signal" targetId={signal.id} alias={alias} />
        </Row>
      </Row>
      {line && (
        <Text variant="quote">
          {t("signal.wave.quote", { line: t(`signal.wave.lines.${line}`) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Below this width the controls move to a second line.
  member: { flexGrow: 1, flexBasis: 170 },
  heading: { columnGap: spacing.sm },
});
