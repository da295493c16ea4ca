import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import { RING_TIMEOUT_MS } from "@/adapters/notifications";
import { useQueuedCheckInRetry } from "@/hooks/safety/useSafetyCheckIn";
import { useSafetyReminders } from "@/hooks/safety/useSafetyReminders";
import { showSimulatedCall, SIMULATED_CALL_TARGET } from "@/hooks/safety/useSimulatedCall";
import { useServerNow } from "@/hooks/useServerNow";
import { useSimulatedCallStore } from "@/stores/simulatedCall.store";

const RING_CHECK_INTERVAL_MS = 250;

/** Shows the call while the app is open. Otherwise the scheduled notification does the ringing. */
function SimulatedCallTimer({ ringAt }: { ringAt: number }) {
  const now = useServerNow(RING_CHECK_INTERVAL_MS);

  useEffect(() => {
    if (now >= ringAt + RING_TIMEOUT_MS) useSimulatedCallStore.setState({ ringAt: null });
    else if (now >= ringAt && focusManager.isFocused()) showSimulatedCall();
  }, [now, ringAt]);

  return null;
}

/** Runs the safety kit's reminders, queued check-in and simulated call on every screen. */
export function SafetyHost() {
  const ringAt = useSimulatedCallStore((state) => state.ringAt);
  useSafetyReminders();
  useQueuedCheckInRetry();

  useEffect(
    () =>
      getAdapters().notifications.addPressListener(({ target }) => {
        if (target === SIMULATED_CALL_TARGET) showSimulatedCall();
      }),
    [],
  );

  return ringAt === null ? null : <SimulatedCallTimer ringAt={ringAt} />;
}
