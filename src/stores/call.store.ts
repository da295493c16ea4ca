import { create } from "zustand";

const LIVE_STATUSES = [
  "incoming",
  /** The microphone is opening. The server does not know of this call or answer yet. */
  "preparing",
  "outgoing",
  /** The answer was sent. */
  "connecting",
  "active",
  "reconnecting",
] as const;

type FinishedStatus = "missed" | "ended" | "failed" | "microphoneRefused";
export type CallStatus = (typeof LIVE_STATUSES)[number] | FinishedStatus;

/** The other member of a call. */
export interface Peer {
  id: string;
  alias: string;
}

export interface Call {
  id: string;
  connectionId: string;
  peer: Peer;
  isIncoming: boolean;
  status: CallStatus;
  isMuted?: boolean;
  isSpeakerOn?: boolean;
  isInterrupted?: boolean;
  /** Device times in milliseconds. */
  acceptedAt?: number;
  endedAt?: number;
  failureMessage?: string;
}

/** The live call, or the finished one that the call screen still shows. */
export const useCallStore = create<{ call: Call | null }>(() => ({ call: null }));

/** The level of the other side's latest chunk. It changes 25 times a second. */
export const useVoiceLevelStore = create(() => ({ level: 0 }));

export function isCallLive(call: Call | null): boolean {
  return LIVE_STATUSES.some((status) => status === call?.status);
}

export function getLiveCall(): Call | null {
  const { call } = useCallStore.getState();
  return isCallLive(call) ? call : null;
}
