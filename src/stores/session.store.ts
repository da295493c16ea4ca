import { create } from "zustand";

/** Why the last session ended, when the member did not simply sign out. */
export type SessionEndReason = "revoked" | "underage" | "deleted";

interface SessionState {
  token: string | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, endReason: null }));
