import { useIsFocused } from "@react-navigation/native";
import {
  type RecorderState as NativeRecorderState,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";

import { getAdapters } from "@/adapters/adapters";
import { limits } from "@/services/generated/limits";
import { getLiveCall } from "@/stores/call.store";

export const MAX_RECORDING_MS = limits.VoicemailDetail.durationSec.maximum * 1000;
const MIN_RECORDING_MS = limits.VoicemailDetail.durationSec.minimum * 1000;
export const METERING_INTERVAL_MS = 100;
const SILENCE_DBFS = -55;
// Android's low-quality preset is AMR, so this starts from the AAC preset.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const RECORDING_MODE = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: "doNotMix",
} as const;

interface RecordingProgress {
  durationMs: number;
  /** One level from 0 to 100 per metering interval. */
  levels: number[];
}

export interface Recording extends RecordingProgress {
  /** The upload's idempotency key. */
  id: string;
  uri: string;
}

type RecorderState =
  | { phase: "idle"; failure?: "denied" | "inCall" | "tooShort" | "failed" }
  | { phase: "starting" }
  | ({ phase: "recording" | "stopping" } & RecordingProgress)
  | { phase: "recorded"; recording: Recording };

export interface VoicemailRecorder {
  state: RecorderState;
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  discardRecording: () => void;
}

function convertToLevel(dbfs = SILENCE_DBFS): number {
  return Math.max(0, Math.min(100, 100 * (1 - dbfs / SILENCE_DBFS)));
}

function appendReading(
  progress: RecordingProgress,
  status: NativeRecorderState,
): RecordingProgress {
  // The native duration returns to 0 if the system stops the recorder.
  const durationMs = Math.max(status.durationMillis, progress.durationMs);
  return {
    durationMs: Math.min(durationMs, MAX_RECORDING_MS),
    levels: [...progress.levels, convertToLevel(status.metering)],
  };
}

/** Returns a setter for a file's URI. The file is deleted when another replaces it, and on unmount. */
function useTemporaryFile(): (uri: string | null) => void {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!uri) return;
    const { files, crashReporter } = getAdapters();
    return () => void files.removeTemporaryFile(uri).catch(crashReporter.recordError);
  }, [uri]);
  return setUri;
}

/** Records one message. It stops at the duration limit, and when another screen opens. */
export function useVoicemailRecorder(): VoicemailRecorder {
  const isFocused = useIsFocused();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecorderState>({ phase: "idle" });
  const setFileUri = useTemporaryFile();

  async function startRecording() {
    if (getLiveCall()) return setState({ phase: "idle", failure: "inCall" });
    setState({ phase: "starting" });
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return setState({ phase: "idle", failure: "denied" });
      await setAudioModeAsync(RECORDING_MODE);
      await recorder.prepareToRecordAsync();
      setFileUri(recorder.uri);
      recorder.record();
      setState({ phase: "recording", durationMs: 0, levels: [] });
    } catch {
      setState({ phase: "idle", failure: "failed" });
    }
  }

  async function stopRecording() {
    if (state.phase !== "recording") return;
    setState({ ...state, phase: "stopping" });
    try {
      await recorder.stop();
    } catch {
      return setState({ phase: "idle", failure: "failed" });
    }
    const { durationMs, levels } = state;
    const { uri } = recorder;
    if (durationMs < MIN_RECORDING_MS) setState({ phase: "idle", failure: "tooShort" });
    else if (!uri) setState({ phase: "idle", failure: "failed" });
    else setState({ phase: "recorded", recording: { id: randomUUID(), uri, durationMs, levels } });
  }

  const readMeter = useEffectEvent(() => {
    if (state.phase !== "recording") return;
    if (state.durationMs >= MAX_RECORDING_MS || !isFocused) return void stopRecording();
    const status = recorder.getStatus();
    setState((current) =>
      current.phase === "recording" ? { ...current, ...appendReading(current, status) } : current,
    );
  });

  const isRecording = state.phase === "recording";
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(readMeter, METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  const discardRecording = () => setState({ phase: "idle" });
  return { state, startRecording, stopRecording, discardRecording };
}
