import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { MAX_RECORDING_MS } from "@/hooks/voicemail/useVoicemailRecorder";
import { formatDuration } from "@/utils/dates";

import { KeepAwake } from "./KeepAwake";
import { BAR_COUNT, Waveform } from "./Waveform";
import { Icon } from "../ui/Icon";
import { ProgressRing } from "../ui/ProgressRing";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const SILENT_LEVELS = Array<number>(BAR_COUNT).fill(0);

interface RecorderPanelProps {
  isRecording: boolean;
  durationMs: number;
  levels: number[];
}

/** The elapsed time, and the most recent input levels. */
export function RecorderPanel({ isRecording, durationMs, levels }: RecorderPanelProps) {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="lg">
      {isRecording && <KeepAwake />}
      <ProgressRing size={168} fraction={durationMs / MAX_RECORDING_MS} color="accent">
        <Icon name="mic" size={24} color={isRecording ? "danger" : "textMuted"} />
        <Text variant="monoLarge" maxFontSizeMultiplier={1.3}>
          {formatDuration(durationMs)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t("voicemail.record.limit", { duration: formatDuration(MAX_RECORDING_MS) })}
        </Text>
      </ProgressRing>
      <Row style={styles.meter}>
        <Waveform
          levels={[...SILENT_LEVELS, ...levels].slice(-BAR_COUNT)}
          fraction={isRecording ? 1 : 0}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ meter: { width: 220 } });
