import { QueryObserver } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { getSocket } from "@/services/socket";
import { useConnectivityStore } from "@/stores/connectivity.store";

import { useRealtimeConnection } from "./useRealtimeConnection";

const QUERY_KEY = ["listings"];

function reconnectSocket() {
  act(() => useConnectivityStore.setState({ isSocketConnected: false }));
  act(() => useConnectivityStore.setState({ isSocketConnected: true }));
}

function emitStateChange() {
  act(() => {
    for (const listener of getSocket().listeners("state:changed")) listener({});
  });
}

beforeEach(() => {
  queryClient.setQueryData(QUERY_KEY, "otto's listing");
  renderHook(() => useRealtimeConnection(false));
});

test("a state change clears an off-screen list", () => {
  emitStateChange();

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test("a reconnect removes an unmounted list", () => {
  reconnectSocket();

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test.each([
  ["a reconnect", reconnectSocket],
  ["a state change", emitStateChange],
])("%s keeps a mounted list that waits for its screen", (_name, triggerEviction) => {
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, enabled: false }).subscribe(jest.fn());

  triggerEviction();

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("otto's listing");
});

test("a dropped socket keeps an unmounted list", () => {
  act(() => useConnectivityStore.setState({ isSocketConnected: false }));

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("otto's listing");
});
