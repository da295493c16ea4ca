/** Connects the device's audio session to the socket, for the call in the store. */
import { getAdapters } from "@/adapters/adapters";
import type { CallAudioListeners, CallAudioSession } from "@/adapters/callAudio";
import { type AudioPacket, CallStream, type CaptureSettings } from "@/audio/CallStream";
import type { Samples } from "@/audio/format";
import { type Call, getLiveCall, useVoiceLevelStore } from "@/stores/call.store";

import { getSocket } from "../socket";

const MAX_QUEUED_PACKET_COUNT = 5;

let openAudio: { session: CallAudioSession; stream: CallStream } | undefined;
let lastOperation: Promise<unknown> = Promise.resolve();

/** Opens and closes never overlap, even when the member hangs up while the microphone opens. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(getAdapters().crashReporter.recordError);
  return result;
}

function selectCaptureMode(call: Call): CaptureSettings["mode"] {
  if (call.status === "outgoing") return "ringback";
  return call.status === "active" && !call.isMuted ? "sending" : "discarding";
}

/** A packet that cannot leave now is dropped: socket.io would replay it after a reconnect. */
function sendPacket({ sequence, data }: AudioPacket): void {
  const socket = getSocket();
  if (!socket.connected || socket.io.engine.writeBuffer.length >= MAX_QUEUED_PACKET_COUNT) return;
  // The server's relay matches these two keys in this order.
  socket.emit("call:audio", { sequence, data });
}

function handleCapture(samples: Samples): void {
  const call = getLiveCall();
  if (!call || !openAudio) return;
  const settings = { mode: selectCaptureMode(call), isSpeakerOn: Boolean(call.isSpeakerOn) };
  for (const packet of openAudio.stream.processCapture(samples, settings)) sendPacket(packet);
}

export function openCallAudio(listeners: Omit<CallAudioListeners, "onCapture">): Promise<void> {
  return enqueueOperation(async () => {
    const session = await getAdapters().callAudio.openSession({
      ...listeners,
      onCapture: handleCapture,
    });
    openAudio = { session, stream: new CallStream(session) };
  });
}

export function closeCallAudio(): void {
  void enqueueOperation(async () => {
    const session = openAudio?.session;
    openAudio = undefined;
    await session?.close();
  });
}

export function getCallAudioSession(): CallAudioSession | undefined {
  return openAudio?.session;
}

export function playCallAudio(packet: AudioPacket): void {
  const call = getLiveCall();
  if (!openAudio || call?.status !== "active" || call.isInterrupted) return;
  useVoiceLevelStore.setState({ level: openAudio.stream.playPacket(packet) });
}
