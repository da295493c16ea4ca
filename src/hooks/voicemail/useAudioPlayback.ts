import { useNavigation } from "@react-navigation/native";
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { getLiveCall } from "@/stores/call.store";
import { showToast } from "@/stores/toast.store";

// Without keepAudioSessionActive, a pause deactivates the iOS session under a call that is starting.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

interface AudioPlayback {
  player: AudioPlayer;
  /** Resumes `uri` if it is loaded, and otherwise loads it. Resolves to whether playback started. */
  playFile: (uri: string) => Promise<boolean>;
}

/** One player, which rewinds at the end and pauses when another screen opens. */
export function useAudioPlayback(): AudioPlayback {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const loadedUri = useRef<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => navigation.addListener("blur", () => player.pause()), [navigation, player]);

  useEffect(() => {
    isMounted.current = true;
    const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
      if (!didJustFinish) return;
      player.pause();
      void player.seekTo(0);
    });
    return () => {
      isMounted.current = false;
      subscription.remove();
    };
  }, [player]);

  async function playFile(uri: string) {
    // A live call owns the audio session, and changing the mode would cut its microphone.
    if (getLiveCall()) {
      showToast(t("voicemail.inCall"));
      return false;
    }
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    // Unmounting releases the native player, and any call on it then throws.
    if (!isMounted.current || !navigation.isFocused()) return false;
    if (loadedUri.current !== uri) {
      player.pause();
      player.replace({ uri });
      loadedUri.current = uri;
    }
    player.play();
    return true;
  }

  return { player, playFile };
}
