import { useEffect } from "react";

import { refetchQueries } from "@/services/queryClient";
import { connectSocket } from "@/services/socket";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useSessionStore } from "@/stores/session.store";

import { useSocketEvent } from "./useSocketEvent";

/** Holds the socket open while there is a member and a network. */
export function useRealtimeConnection(hasProfile: boolean): void {
  const token = useSessionStore((state) => state.token);
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);

  useEffect(
    () => (token && hasProfile && hasNetwork ? connectSocket(token) : undefined),
    [token, hasProfile, hasNetwork],
  );
  useSocketEvent("state:changed", refetchQueries);
  useSocketEvent("notification:new", refetchQueries);
  // The refetch gets a 401, which ends the session.
  useSocketEvent("session:ended", refetchQueries);
}
