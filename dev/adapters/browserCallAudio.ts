import type { CallAudioAdapter, CallAudioListeners, CallAudioSession } from "@/adapters/callAudio";
import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE, type Samples } from "@/audio/format";

import { recordSystemAction } from "../previewState";

// The browser's echo cancellation stays on, so that two tabs on one laptop do not feed back.
const MICROPHONE = { audio: { channelCount: 1, noiseSuppression: false, autoGainControl: false } };

const CAPTURE_PROCESSOR_SOURCE = `
registerProcessor("capture", class extends AudioWorkletProcessor {
  samples = [];
  process([[input = []]]) {
    this.samples.push(...input);
    if (this.samples.length >= ${CHUNK_SAMPLE_COUNT}) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;

function stopTracks(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
}

async function createCaptureNode(context: AudioContext) {
  const url = URL.createObjectURL(
    new Blob([CAPTURE_PROCESSOR_SOURCE], { type: "text/javascript" }),
  );
  await context.audioWorklet.addModule(url);
  URL.revokeObjectURL(url);
  return new AudioWorkletNode(context, "capture", { numberOfOutputs: 0 });
}

async function openSession({ onCapture }: CallAudioListeners): Promise<CallAudioSession> {
  const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE);
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const captureNode = await createCaptureNode(context);
  captureNode.port.onmessage = ({ data }: MessageEvent<Samples>) => onCapture(data);
  context.createMediaStreamSource(stream).connect(captureNode);

  return {
    getCurrentTime: () => context.currentTime,
    playChunk(samples, startTime) {
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start(Math.round(startTime * SAMPLE_RATE) / SAMPLE_RATE);
    },
    setSpeakerOn: (isOn) => void recordSystemAction(`Call audio: ${isOn ? "speaker" : "earpiece"}`),
    showMuted() {},
    async close() {
      stopTracks(stream);
      await context.close();
    },
  };
}

export const browserCallAudio: CallAudioAdapter = {
  hasMicrophonePermission: async () =>
    (await navigator.permissions.query({ name: "microphone" })).state === "granted",
  requestMicrophonePermission: () =>
    navigator.mediaDevices
      .getUserMedia(MICROPHONE)
      .then(stopTracks)
      .then(
        () => true,
        () => false,
      ),
  startRingtone: () => void recordSystemAction("Ringtone and vibration"),
  stopRingtone() {},
  openSession,
};
