import { useEffect } from "react";

import { removeUnmountedQueries } from "@/services/cacheEviction";
import { refetchQueries } from "@/services/queryClient";
import { connectSocket } from "@/services/socket";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useSessionStore } from "@/stores/session.store";

import { useSocketEvent } from "./useSocketEvent";

/** Holds the socket open while there is a member and a network, and keeps the cache current. */
export function useRealtimeConnection(hasProfile: boolean): void {
  const token = useSessionStore((state) => state.token);
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);

  useEffect(
    () => (token && hasProfile && hasNetwork ? connectSocket(token) : undefined),
    [token, hasProfile, hasNetwork],
  );
  // Events that were sent while the socket was down are lost.
  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previousState) => {
        if (state.isSocketConnected && !previousState.isSocketConnected) removeUnmountedQueries();
      }),
    [],
  );
  // The event does not say what changed, so that it cannot reveal a block.
  useSocketEvent("state:changed", () => {
    removeUnmountedQueries();
    refetchQueries();
  });
  useSocketEvent("notification:new", refetchQueries);
  // The refetch gets a 401, which ends the session.
  useSocketEvent("session:ended", refetchQueries);
}
