import { createAudioPlayer } from "expo-audio";
import { Vibration } from "react-native";

/** Milliseconds: no initial delay, then a vibration and a pause. */
const VIBRATION_PATTERN = [0, 900, 900];
// Otherwise the pause deactivates the iOS audio session, which a live call may be using.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function startRinging(): () => void {
  const player = createAudioPlayer(require("../../../assets/ringtone.wav"), PLAYER_OPTIONS);
  player.loop = true;
  try {
    player.play();
  } catch {
    // iOS refuses the audio session during a phone call. The vibration still announces the call.
  }
  Vibration.vibrate(VIBRATION_PATTERN, true);
  return () => {
    Vibration.cancel();
    player.pause();
    // `remove` only unregisters the player. `release` frees the native one.
    player.remove();
    player.release();
  };
}
