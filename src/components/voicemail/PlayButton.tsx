import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { sizes } from "@/theme/tokens";

import { IconButton } from "../ui/IconButton";
import type { Tone } from "../ui/tones";

const SPINNER_STYLE = { width: sizes.touchTarget, height: sizes.touchTarget };

interface PlayButtonProps {
  label: string;
  isPlaying?: boolean;
  isLoading: boolean;
  tone?: Tone;
  onPress: () => void;
}

export function PlayButton({ isPlaying, isLoading, tone = "primary", ...props }: PlayButtonProps) {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={theme.colors.primary}
        style={SPINNER_STYLE}
      />
    );
  }
  return <IconButton icon={isPlaying ? "pause" : "play"} tone={tone} {...props} />;
}
