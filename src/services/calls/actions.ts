/** What the member can do to a call. */
import { randomUUID } from "expo-crypto";
import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import { getLiveCall, type Peer } from "@/stores/call.store";

import { sendEvent } from "../socket";
import { getCallAudioSession, openCallAudio } from "./audio";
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
    await openCallAudio({
      onInterruption: handleInterruption,
      onMuteChange: setMuted,
      onError: handleAudioError,
    });
    // The member may have pressed these while the microphone was opening.
    if (getLiveCall()?.isSpeakerOn) setSpeakerOn(true);
    if (getLiveCall()?.isMuted) setMuted(true);
  } catch {
    abandonCall(callId, "failed", t("calls.hints.audioFailed"));
  }
  return isLive();
}

export async function placeCall(connectionId: string, peer: Peer): Promise<void> {
  if (getLiveCall()) return;
  const callId = randomUUID();
  setCall({ id: callId, connectionId, peer, isIncoming: false, status: "preparing" });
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

export function setMuted(isMuted: boolean): void {
  const call = getLiveCall();
  if (!call) return;
  updateLiveCall(call.id, { isMuted });
  getCallAudioSession()?.showMuted(isMuted);
}

export function setSpeakerOn(isSpeakerOn: boolean): void {
  const call = getLiveCall();
  if (!call) return;
  updateLiveCall(call.id, { isSpeakerOn });
  getCallAudioSession()?.setSpeakerOn(isSpeakerOn);
}
