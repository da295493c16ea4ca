/** What the member can do to a call. */
import { randomUUID } from "expo-crypto";
import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import { getLiveCall, useCallStore } from "@/stores/call.store";

import { connectionsApi } from "../connections.api";
import { sendEvent } from "../socket";
import { openCallAudio, routeCallAudio } from "./audio";
import { abandonCall, handleRequestError, sendBestEffort, setCall, updateLiveCall } from "./state";

function handleInterruption(isInterrupted: boolean): void {
  const call = getLiveCall();
  if (call) updateLiveCall(call.id, { isInterrupted });
}

function handleAudioError(error: Error): void {
  getAdapters().crashReporter.recordError(error);
  const call = getLiveCall();
  if (call) abandonCall(call.id, "failed", t("calls.hints.audioFailed"));
}

/** Returns whether the call is still live, with its microphone open. */
async function prepareAudio(callId: string): Promise<boolean> {
  const isLive = () => getLiveCall()?.id === callId;
  try {
    if (!(await getAdapters().callAudio.requestMicrophonePermission())) {
      abandonCall(callId, "microphoneRefused");
    }
    if (!isLive()) return false;
    await openCallAudio({ onInterruption: handleInterruption, onError: handleAudioError });
    if (getLiveCall()?.isSpeakerOn) routeCallAudio(true);
  } catch {
    abandonCall(callId, "failed", t("calls.hints.audioFailed"));
  }
  return isLive();
}

async function loadPeerId(connectionId: string): Promise<void> {
  const connection = await connectionsApi.get(connectionId).catch(() => null);
  const { call } = useCallStore.getState();
  if (connection && call?.connectionId === connectionId) {
    setCall({ ...call, peerId: connection.profile.id });
  }
}

export async function placeCall(connectionId: string, alias: string): Promise<void> {
  if (getLiveCall()) return;
  const callId = randomUUID();
  setCall({ id: callId, connectionId, alias, isIncoming: false, status: "preparing" });
  void loadPeerId(connectionId);
  if (!(await prepareAudio(callId))) return;
  updateLiveCall(callId, { status: "outgoing" });
  await sendEvent("call:ring", { callId, connectionId }).catch((error: unknown) =>
    handleRequestError(callId, error),
  );
}

export async function acceptCall(): Promise<void> {
  const call = getLiveCall();
  if (call?.status !== "incoming") return;
  updateLiveCall(call.id, { status: "preparing" });
  if (!(await prepareAudio(call.id))) return;
  updateLiveCall(call.id, { status: "connecting" });
  await sendEvent("call:accept", { callId: call.id }).catch((error: unknown) =>
    handleRequestError(call.id, error),
  );
}

export function declineCall(): void {
  const call = getLiveCall();
  if (call?.status !== "incoming") return;
  sendBestEffort("call:decline", { callId: call.id, isAutomatic: false });
  setCall(null);
}

export function hangUpCall(): void {
  const call = getLiveCall();
  if (!call) return;
  abandonCall(call.id, "ended");
  if (call.acceptedAt === undefined) setCall(null);
}

export function dismissFinishedCall(): void {
  if (!getLiveCall()) setCall(null);
}

export function toggleMute(): void {
  const call = getLiveCall();
  if (call) updateLiveCall(call.id, { isMuted: !call.isMuted });
}

export function toggleSpeaker(): void {
  const call = getLiveCall();
  if (!call) return;
  updateLiveCall(call.id, { isSpeakerOn: !call.isSpeakerOn });
  routeCallAudio(!call.isSpeakerOn);
}
