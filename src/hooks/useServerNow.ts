import { useEffect, useState } from "react";

import { useClockStore } from "@/stores/clock.store";

const MINUTE_MS = 60_000;

/** The server's time in milliseconds. The caller re-renders on each tick, so keep it small. */
export function useServerNow(intervalMs = MINUTE_MS): number {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceNow + offsetMs;
}
