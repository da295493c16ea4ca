import { io, type Socket } from "socket.io-client";

import { getAdapters } from "@/adapters/adapters";
import { useConnectivityStore } from "@/stores/connectivity.store";

import { ApiError } from "./errors";
import type { ClientEvents, ErrorCode, ServerEvents } from "./generated/api";
import { refetchQueries } from "./queryClient";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;
const HANDSHAKE_RETRY_DELAY_MS = 3_000;
const UNAVAILABLE: ErrorCode = "unavailable";

let sharedSocket: Socket | undefined;
let handshakeRetryTimer: ReturnType<typeof setTimeout> | undefined;

/** One socket serves every session, so listeners can be added before it connects. */
export function getSocket(): Socket {
  sharedSocket ??= createSocket();
  return sharedSocket;
}

function createSocket(): Socket {
  const socket = io(getAdapters().apiUrl, {
    transports: ["websocket"],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on("connect", () => {
    useConnectivityStore.setState({ isSocketConnected: true, isServerUnreachable: false });
    refetchQueries();
  });
  socket.on("disconnect", () => useConnectivityStore.setState({ isSocketConnected: false }));
  socket.on("connect_error", (error) => {
    if (socket.active) {
      useConnectivityStore.setState({ isServerUnreachable: true });
    } else if (error.message === UNAVAILABLE) {
      useConnectivityStore.setState({ isServerUnreachable: true });
      scheduleHandshakeRetry(socket);
    } else {
      // The token was refused. The refetch ends a revoked session.
      refetchQueries();
    }
  });
  return socket;
}

/** socket.io never retries a refused handshake. The jitter spreads the apps' return. */
function scheduleHandshakeRetry(socket: Socket): void {
  clearTimeout(handshakeRetryTimer);
  const delayMs = HANDSHAKE_RETRY_DELAY_MS * (1 + Math.random());
  handshakeRetryTimer = setTimeout(() => socket.connect(), delayMs);
}

/** Returns the function that disconnects. */
export function connectSocket(token: string): () => void {
  const socket = getSocket();
  socket.auth = { token };
  socket.connect();
  // An HTTP reply hides the Offline banner, and only the socket's connection refetches stale data.
  const unsubscribe = useConnectivityStore.subscribe((state, previousState) => {
    const hasServerReturned = previousState.isServerUnreachable && !state.isServerUnreachable;
    // Disconnecting first abandons the backoff, or a handshake that is still waiting for its timeout.
    if (hasServerReturned && !socket.connected) socket.disconnect().connect();
  });
  return () => {
    unsubscribe();
    clearTimeout(handshakeRetryTimer);
    socket.disconnect();
  };
}

/** Returns the function that unsubscribes. */
export function subscribeToEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  getSocket().on<string>(name, listener);
  return () => getSocket().off<string>(name, listener);
}

/** Rejects with ApiError. It never queues: a buffered event would replay after a reconnect. */
export async function sendEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<void> {
  const socket = getSocket();
  if (!socket.connected) throw new ApiError("network");
  const { errorCode }: { errorCode: ErrorCode | null } = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => Promise.reject(new ApiError("network")));
  if (errorCode) throw new ApiError(errorCode);
}
