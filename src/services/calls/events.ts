/** Applies the server's call events, and the socket's drops and reconnects, to the call. */
import { getLiveCall } from "@/stores/call.store";
import { getServerNow } from "@/stores/clock.store";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useMuteStore } from "@/stores/mute.store";

import type { ServerEvents } from "../generated/api";
import { sendEvent, subscribeToEvent } from "../socket";
import { hangUpCall } from "./actions";
import { playCallAudio } from "./audio";
import { handleRequestError, sendBestEffort, setCall, updateLiveCall } from "./state";

function handleRing(event: ServerEvents["call:ring"]): void {
  // The server resolves this against the call that this device is placing.
  if (getLiveCall()) return;
  if (useMuteStore.getState().mutedUntil > getServerNow()) {
    sendBestEffort("call:decline", { callId: event.callId, isAutomatic: true });
    return;
  }
  setCall({
    id: event.callId,
    connectionId: event.connectionId,
    peer: { id: event.callerId, alias: event.callerAlias },
    isIncoming: true,
    status: "incoming",
  });
}

function handleAccept({ callId, connectionId }: ServerEvents["call:accept"]): void {
  const call = getLiveCall();
  // After crossing calls, `callId` is the other member's.
  if (call?.connectionId === connectionId) {
    setCall({ ...call, id: callId, status: "active", acceptedAt: call.acceptedAt ?? Date.now() });
  } else {
    sendBestEffort("call:end", { callId });
  }
}

function handleEnd({ callId }: ServerEvents["call:end"]): void {
  const call = getLiveCall();
  if (call?.id !== callId) return;
  setCall(call.status === "incoming" ? null : { ...call, status: "ended", endedAt: Date.now() });
}

function handleMissed({ callId }: ServerEvents["call:missed"]): void {
  updateLiveCall(callId, { status: "missed" });
}

function handlePeer({ callId, isConnected }: ServerEvents["call:peer"]): void {
  updateLiveCall(callId, { status: isConnected ? "active" : "reconnecting" });
}

function handleDisconnect(): void {
  const call = getLiveCall();
  if (!call || call.status === "preparing") return;
  // An incoming call rings again after the reconnect, if the caller is still waiting.
  setCall(call.status === "incoming" ? null : { ...call, status: "reconnecting" });
}

async function handleConnect(): Promise<void> {
  const call = getLiveCall();
  if (call?.status !== "reconnecting") {
    sendBestEffort("call:sync", { callId: null });
    return;
  }
  try {
    await sendEvent("call:sync", { callId: call.id });
    // Events precede the acknowledgement, so a call with no answer by now is still ringing.
    if (getLiveCall()?.acceptedAt === undefined) updateLiveCall(call.id, { status: "outgoing" });
  } catch (error) {
    handleRequestError(call.id, error);
  }
}

/** Returns the function that unsubscribes and ends any call. */
export function subscribeToCalls(): () => void {
  const unsubscribers = [
    subscribeToEvent("call:ring", handleRing),
    subscribeToEvent("call:accept", handleAccept),
    subscribeToEvent("call:end", handleEnd),
    subscribeToEvent("call:missed", handleMissed),
    subscribeToEvent("call:peer", handlePeer),
    subscribeToEvent("call:audio", playCallAudio),
    useConnectivityStore.subscribe(({ isSocketConnected }, previous) => {
      if (isSocketConnected === previous.isSocketConnected) return;
      if (isSocketConnected) void handleConnect();
      else handleDisconnect();
    }),
  ];
  if (useConnectivityStore.getState().isSocketConnected) void handleConnect();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    hangUpCall();
    setCall(null);
  };
}
