/**
 * InCallManager owns the audio session: route, proximity sensor, audio focus and ringtone.
 * react-native-audio-api moves the samples, and runs Android's foreground service.
 */
import { AppState, DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import { AudioContext, AudioManager, AudioRecorder } from "react-native-audio-api";
import InCallManager from "react-native-incall-manager";

import type { AudioOutput } from "@/audio/CallStream";
import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE, type Samples } from "@/audio/format";

import { showCallNotification, startForegroundService } from "./callForegroundService";
import { getAdapters } from "../adapters";
import type { CallAudioAdapter, CallAudioListeners, CallAudioSession } from "../callAudio";

const RING_SECONDS = 30;
/** Alternates pauses and vibrations, in milliseconds. InCallManager does not repeat it. */
const VIBRATION_PATTERN = [0, ...Array<number>(RING_SECONDS).fill(1000)];
const ANDROID_12_API_LEVEL = 31;
const ANDROID_AUDIOFOCUS_LOSS_TRANSIENT = -2;

type Cleanup = () => unknown;

/** A queue node plays without gaps but takes no start times, so silence provides the delay. */
function createOutput(context: AudioContext): AudioOutput {
  const queue = context.createBufferQueueSource();
  queue.connect(context.destination);
  // The library refuses its own default offset of -1.
  queue.start(0, 0);
  let queueEndTime = 0;

  function enqueueSamples(samples: Samples) {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(samples, 0);
    queue.enqueueBuffer(buffer);
  }

  return {
    getCurrentTime: () => context.currentTime,
    playChunk(samples, startTime) {
      const gapSeconds = startTime - Math.max(queueEndTime, context.currentTime);
      const gapSampleCount = Math.round(gapSeconds * SAMPLE_RATE);
      if (gapSampleCount > 0) enqueueSamples(new Float32Array(gapSampleCount));
      enqueueSamples(samples);
      queueEndTime = startTime + samples.length / SAMPLE_RATE;
    },
  };
}

async function startRecorder(recorder: AudioRecorder, listeners: CallAudioListeners) {
  recorder.onError(({ message }) => listeners.onError(new Error(`recorder failed: ${message}`)));
  const subscription = recorder.onAudioReady(
    { sampleRate: SAMPLE_RATE, bufferLength: CHUNK_SAMPLE_COUNT, channelCount: 1 },
    ({ buffer, numFrames }) => listeners.onCapture(buffer.getChannelData(0).slice(0, numFrames)),
  );
  const result = subscription.status === "error" ? subscription : await recorder.start();
  if (result.status === "error") throw new Error(`recorder did not start: ${result.message}`);
}

function stopRecorder(recorder: AudioRecorder) {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  return recorder.stop();
}

function observeInterruptions(listener: (isInterrupted: boolean) => void): Cleanup {
  if (Platform.OS === "android") {
    // audio-api's observer would request the audio focus that InCallManager holds.
    const subscription = DeviceEventEmitter.addListener(
      "onAudioFocusChange",
      // A permanent loss ends an interruption too, because no gain will follow it.
      ({ eventCode }: { eventCode: number }) =>
        listener(eventCode === ANDROID_AUDIOFOCUS_LOSS_TRANSIENT),
    );
    return () => subscription.remove();
  }
  AudioManager.observeAudioInterruptions(true);
  const subscriptions = [
    AudioManager.addSystemEventListener("interruption", ({ type }) => listener(type === "began")),
    // iOS does not always report the end of an interruption.
    AppState.addEventListener("change", (state) => state === "active" && listener(false)),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

function pauseDuringInterruptions(
  context: AudioContext,
  recorder: AudioRecorder,
  listeners: CallAudioListeners,
): Cleanup {
  let wasInterrupted = false;
  return observeInterruptions((isInterrupted) => {
    if (isInterrupted === wasInterrupted) return;
    wasInterrupted = isInterrupted;
    if (isInterrupted) recorder.pause();
    else recorder.resume();
    (isInterrupted ? context.suspend() : context.resume()).catch(listeners.onError);
    listeners.onInterruption(isInterrupted);
  });
}

/** Runs `cleanups` last to first. One that fails does not stop the others. */
async function runCleanups([cleanup, ...laterCleanups]: Cleanup[]): Promise<void> {
  if (!cleanup) return;
  try {
    await runCleanups(laterCleanups);
  } finally {
    await cleanup();
  }
}

/** From Android 12 a headset needs a permission. It is requested only while one is connected. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return;
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  if (availableOutputs.some(({ category }) => category.startsWith("Bluetooth"))) {
    await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
  }
}

async function openSession(listeners: CallAudioListeners): Promise<CallAudioSession> {
  await requestBluetoothPermission();
  AudioManager.disableSessionManagement();
  InCallManager.start({ media: "audio" });
  const cleanups: Cleanup[] = [() => InCallManager.stop()];
  try {
    // `start` returns no promise. On iOS this query resolves after it, on the same queue.
    await InCallManager.getIsWiredHeadsetPluggedIn();

    const recorder = new AudioRecorder();
    if (Platform.OS === "android") {
      cleanups.push(await startForegroundService(recorder, listeners.onMuteChange));
    }
    cleanups.push(() => stopRecorder(recorder));
    await startRecorder(recorder, listeners);

    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    cleanups.push(() => context.close(), pauseDuringInterruptions(context, recorder, listeners));
    const output = createOutput(context);
    await context.resume();
    return { ...output, setSpeakerOn, showMuted, close: () => runCleanups(cleanups) };
  } catch (error) {
    await runCleanups(cleanups);
    throw error;
  }
}

function setSpeakerOn(isOn: boolean): void {
  // `false` forces the earpiece even with a headset. The documented `null` restores the default
  // route, but the library's types leave it out.
  InCallManager.setForceSpeakerphoneOn((isOn || null) as boolean);
}

function showMuted(isMuted: boolean): void {
  if (Platform.OS !== "android") return;
  showCallNotification(isMuted).catch(getAdapters().crashReporter.recordError);
}

async function hasMicrophonePermission(): Promise<boolean> {
  return (await AudioManager.checkRecordingPermissions()) === "Granted";
}

export const callAudio: CallAudioAdapter = {
  hasMicrophonePermission,
  // On Android a request pauses the activity even when the permission is already granted.
  requestMicrophonePermission: async () =>
    (await hasMicrophonePermission()) ||
    (await AudioManager.requestRecordingPermissions()) === "Granted",
  startRingtone: () =>
    InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN, "default", RING_SECONDS),
  stopRingtone: () => InCallManager.stopRingtone(),
  openSession,
};
