import { type AudioPlayer, useAudioPlayerStatus } from "expo-audio";

import { formatDuration } from "@/utils/dates";

import { KeepAwake } from "./KeepAwake";
import { PlayButton } from "./PlayButton";
import { Waveform } from "./Waveform";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

interface PlaybackBarProps {
  player: AudioPlayer;
  /** False while `player` holds another file, whose status this bar ignores. */
  isLoaded: boolean;
  isLoading?: boolean;
  levels: number[];
  durationMs: number;
  playLabel: string;
  pauseLabel: string;
  onPlay: () => void;
}

export function PlaybackBar({
  player,
  isLoaded,
  isLoading = false,
  levels,
  durationMs,
  playLabel,
  pauseLabel,
  onPlay,
}: PlaybackBarProps) {
  const status = useAudioPlayerStatus(player);
  const isPlaying = isLoaded && status.playing;
  const positionMs = isLoaded ? status.currentTime * 1000 : 0;
  return (
    <Row>
      {isPlaying && <KeepAwake />}
      <PlayButton
        label={isPlaying ? pauseLabel : playLabel}
        isPlaying={isPlaying}
        isLoading={isLoading}
        onPress={isPlaying ? () => player.pause() : onPlay}
      />
      <Waveform levels={levels} fraction={positionMs / durationMs} />
      <Text variant="mono" color="textMuted">
        {formatDuration(durationMs - positionMs)}
      </Text>
    </Row>
  );
}
