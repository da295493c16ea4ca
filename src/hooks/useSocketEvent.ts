import { useEffect, useEffectEvent } from "react";

import type { ServerEvents } from "@/services/generated/api";
import { subscribeToEvent } from "@/services/socket";

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent(name, (payload) => handleEvent(payload)), [name]);
}
