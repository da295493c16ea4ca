import { act, renderHook } from "@testing-library/react-native";

import { synchronizeClock } from "@/stores/clock.store";

import { useServerNow } from "./useServerNow";

const SERVER_TIME = "2027-06-01T08:00:00Z";

beforeEach(() => synchronizeClock(SERVER_TIME));

test("the time is the server's, whatever the device's clock says", () => {
  const { result } = renderHook(() => useServerNow());

  expect(result.current).toBe(Date.parse(SERVER_TIME));
});

test("the time advances on each tick", () => {
  const { result } = renderHook(() => useServerNow(1000));

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(Date.parse(SERVER_TIME) + 1000);
});
