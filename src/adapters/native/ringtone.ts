import { createAudioPlayer } from "expo-audio";
import { Vibration } from "react-native";

/** Milliseconds: no initial delay, then a vibration and a pause. */
const VIBRATION_PATTERN = [0, 900, 900];

export function startRinging(): () => void {
  const player = createAudioPlayer(require("../../../assets/ringtone.wav"));
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN, true);
  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
  };
}
