import { useNavigation } from "@react-navigation/native";
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect, useRef } from "react";

// Without keepAudioSessionActive, a pause deactivates the iOS session under a call that is starting.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

interface AudioPlayback {
  player: AudioPlayer;
  /** Resumes if `uri` is the file that is loaded, and otherwise starts it from the beginning. */
  playFile: (uri: string) => Promise<void>;
}

/** One player, which rewinds at the end and pauses when another screen opens. */
export function useAudioPlayback(): AudioPlayback {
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
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    // Unmounting releases the native player, and any call on it then throws.
    if (!isMounted.current || !navigation.isFocused()) return;
    if (loadedUri.current !== uri) {
      player.pause();
      player.replace({ uri });
      loadedUri.current = uri;
    }
    player.play();
  }

  return { player, playFile };
}
