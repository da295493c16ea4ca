import type { AudioOutput } from "@/audio/CallStream";
import type { Samples } from "@/audio/format";

export interface CallAudioListeners {
  /** Receives the microphone's samples, in buffers of any length. */
  onCapture: (samples: Samples) => void;
  /** The system took the audio for something else, such as a phone call, or gave it back. */
  onInterruption: (isInterrupted: boolean) => void;
  /** The member muted or unmuted the call outside the app, from Android's notification. */
  onMuteChange: (isMuted: boolean) => void;
  onError: (error: Error) => void;
}

export interface CallAudioSession extends AudioOutput {
  setSpeakerOn: (isOn: boolean) => void;
  /** Updates the mute control outside the app. Capture continues while muted. */
  showMuted: (isMuted: boolean) => void;
  close: () => Promise<void>;
}

export interface CallAudioAdapter {
  hasMicrophonePermission: () => Promise<boolean>;
  requestMicrophonePermission: () => Promise<boolean>;
  startRingtone: () => void;
  stopRingtone: () => void;
  /** Starts on the earpiece. Call it in the foreground; it then continues with the screen locked. */
  openSession: (listeners: CallAudioListeners) => Promise<CallAudioSession>;
}
