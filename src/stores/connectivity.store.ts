import { create } from "zustand";

interface ConnectivityState {
  hasNetwork: boolean;
  /** The latest request or socket handshake got no reply. */
  isServerUnreachable: boolean;
  isSocketConnected: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerUnreachable: false,
  isSocketConnected: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore(
    (state) => !state.hasNetwork || (state.isServerUnreachable && !state.isSocketConnected),
  );
}

/** Calls, the signal and waves need the socket as well as the network. */
export function useIsRealtimeAvailable(): boolean {
  return useConnectivityStore((state) => state.hasNetwork && state.isSocketConnected);
}
