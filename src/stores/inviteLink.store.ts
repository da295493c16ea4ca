import { createPersistedStore } from "./persistence";

/** Holds the code of an opened link until there is a member to redeem it, across restarts. */
export const useInviteLinkStore = createPersistedStore<{ pendingCode: string | null }>(
  "inviteLink",
  { pendingCode: null },
);
