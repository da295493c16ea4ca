/** Every change to the call goes through here, so that the ringer and the microphone follow it. */
import { t } from "i18next";
import { AppState } from "react-native";

import { getAdapters } from "@/adapters/adapters";
import { type Call, getLiveCall, isCallLive, useCallStore } from "@/stores/call.store";

import { describeError, hasErrorCode } from "../errors";
import type { ClientEvents } from "../generated/api";
import { presentNotification } from "../notifications";
import { sendEvent } from "../socket";
import { closeCallAudio } from "./audio";

const INCOMING_NOTIFICATION_ID = "incoming-call";
/** The server's own timeout. The app needs it too, for when it cannot reach the server. */
const RECONNECT_TIMEOUT_MS = 15_000;

let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** In the background the notification rings instead: the OS can refuse the app's own audio there. */
function startRinging({ peer }: Call): void {
  const { callAudio, crashReporter } = getAdapters();
  if (AppState.currentState !== "background") {
    callAudio.startRingtone();
    return;
  }
  presentNotification({
    id: INCOMING_NOTIFICATION_ID,
    title: t("calls.activity.incoming", { alias: peer.alias }),
    body: t("calls.incomingNotification"),
    channel: "ringing",
    data: { target: "call" },
  }).catch(crashReporter.recordError);
}

function stopRinging(): void {
  const { callAudio, notifications, crashReporter } = getAdapters();
  callAudio.stopRingtone();
  notifications.cancel(INCOMING_NOTIFICATION_ID).catch(crashReporter.recordError);
}

export function setCall(call: Call | null): void {
  const previousCall = useCallStore.getState().call;
  useCallStore.setState({ call });
  if (call?.status === previousCall?.status) return;

  if (previousCall?.status === "incoming") stopRinging();
  if (call?.status === "incoming") startRinging(call);
  if (isCallLive(previousCall) && !isCallLive(call)) closeCallAudio();
  clearTimeout(reconnectTimer);
  if (call?.status === "reconnecting") {
    reconnectTimer = setTimeout(() => abandonCall(call.id, "ended"), RECONNECT_TIMEOUT_MS);
  }
}

/** Does nothing once `callId` has finished, so a late event or reply is harmless. */
export function updateLiveCall(callId: string, changes: Partial<Call>): void {
  const call = getLiveCall();
  if (call?.id === callId) setCall({ ...call, ...changes });
}

/** For an event that can be lost: the server's timeouts then reach the same result. */
export function sendBestEffort<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): void {
  sendEvent(name, payload).catch(() => {});
}

/** Finishes the call on this device at once, and tells the server if it can. */
export function abandonCall(
  callId: string,
  status: "ended" | "failed" | "microphoneRefused",
  failureMessage?: string,
): void {
  const call = getLiveCall();
  if (call?.id !== callId) return;
  // A member who tried to answer and could not gets a missed call to return.
  if (call.isIncoming && call.status === "preparing") {
    sendBestEffort("call:decline", { callId, isAutomatic: true });
  } else {
    sendBestEffort("call:end", { callId });
  }
  setCall({ ...call, status, failureMessage, endedAt: Date.now() });
}

export function handleRequestError(callId: string, error: unknown): void {
  // The request was lost with the socket, and `call:sync` settles it after the reconnect.
  if (hasErrorCode(error, "network") && getLiveCall()?.status === "reconnecting") return;
  abandonCall(callId, "failed", describeError(error));
}
