import { useEffect } from "react";

import { useServerNow } from "@/hooks/useServerNow";
import { navigationRef } from "@/navigation/stack";
import { getServerNow } from "@/stores/clock.store";
import { endPhoneAway, usePhoneAwayStore } from "@/stores/phoneAway.store";

const EXPIRY_CHECK_INTERVAL_MS = 1000;

function ExpiryTimer({ endAt }: { endAt: string }) {
  const hasEnded = useServerNow(EXPIRY_CHECK_INTERVAL_MS) >= Date.parse(endAt);

  useEffect(() => {
    if (hasEnded) endPhoneAway();
  }, [hasEnded]);

  return null;
}

/** Reopens phone-away mode after a restart, and ends it when the gathering ends. */
export function PhoneAwayHost() {
  const endAt = usePhoneAwayStore((state) => state.session?.endAt);

  useEffect(() => {
    const { session } = usePhoneAwayStore.getState();
    if (session && getServerNow() < Date.parse(session.endAt)) navigationRef.navigate("PhoneAway");
  }, []);

  return endAt ? <ExpiryTimer endAt={endAt} /> : null;
}
