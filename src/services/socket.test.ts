import { useConnectivityStore } from "@/stores/connectivity.store";

import { connectSocket, getSocket } from "./socket";

const MAX_RETRY_DELAY_MS = 6_000;

let disconnect: () => void;

/** With `connect` stubbed the socket stays inactive, as it is after a refusal. */
function refuseHandshake(errorCode: string) {
  const connect = jest.spyOn(getSocket(), "connect").mockReturnThis();
  disconnect = connectSocket("token");
  connect.mockClear();
  getSocket()
    .listeners("connect_error")
    .forEach((listener) => listener(new Error(errorCode)));
  return connect;
}

afterEach(() => disconnect());

test("a handshake refused as unavailable is retried", () => {
  const connect = refuseHandshake("unavailable");

  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(connect).toHaveBeenCalledTimes(1);
});

test("a handshake refused as unavailable marks the server unreachable", () => {
  refuseHandshake("unavailable");

  expect(useConnectivityStore.getState().isServerUnreachable).toBe(true);
});

test("a handshake refused as unauthenticated is not retried", () => {
  const connect = refuseHandshake("unauthenticated");

  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(connect).not.toHaveBeenCalled();
});

test("disconnecting cancels the retry", () => {
  const connect = refuseHandshake("unavailable");

  disconnect();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(connect).not.toHaveBeenCalled();
});

test("an HTTP reply from an unreachable server restarts the handshake at once", () => {
  const connect = refuseHandshake("unavailable");

  useConnectivityStore.setState({ isServerUnreachable: false });

  expect(connect).toHaveBeenCalledTimes(1);
});

test("an HTTP reply does not reopen a socket that was disconnected", () => {
  const connect = refuseHandshake("unavailable");
  disconnect();

  useConnectivityStore.setState({ isServerUnreachable: false });

  expect(connect).not.toHaveBeenCalled();
});
