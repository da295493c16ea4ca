import { useEffect } from "react";

import { isSeated } from "@/components/gatherings/attendance";
import { isClosed } from "@/components/gatherings/gatheringStatus";
import { useGathering } from "@/hooks/gatherings/useGatherings";
import { useServerNow } from "@/hooks/useServerNow";
import { navigationRef } from "@/navigation/stack";
import { isAccessError } from "@/services/errors";
import type { PublicGathering } from "@/services/generated/api";
import { getServerNow } from "@/stores/clock.store";
import {
  createPhoneAwaySession,
  endPhoneAway,
  startPhoneAway,
  usePhoneAwayStore,
} from "@/stores/phoneAway.store";

const EXPIRY_CHECK_INTERVAL_MS = 1000;

function isAttending(gathering: PublicGathering): boolean {
  return !isClosed(gathering) && (gathering.isHost || isSeated(gathering));
}

function ExpiryTimer({ endAt }: { endAt: string }) {
  const hasEnded = useServerNow(EXPIRY_CHECK_INTERVAL_MS) >= Date.parse(endAt);

  useEffect(() => {
    if (hasEnded) endPhoneAway();
  }, [hasEnded]);

  return null;
}

/** Applies a new end time, a cancellation or a lost seat. Offline, the stored session stands. */
function GatheringSync({ gatheringId }: { gatheringId: string }) {
  const { data, error, isSuccess, isFetchedAfterMount } = useGathering(gatheringId);
  // A list's cached copy may be older than the session.
  const gathering = isSuccess && isFetchedAfterMount ? data : undefined;
  const isHidden = isAccessError(error);

  useEffect(() => {
    if (isHidden || (gathering && !isAttending(gathering))) endPhoneAway();
    else if (gathering && usePhoneAwayStore.getState().session) {
      startPhoneAway(createPhoneAwaySession(gathering));
    }
  }, [gathering, isHidden]);

  return null;
}

/** Reopens phone-away mode after a restart, and ends it when the gathering ends. */
export function PhoneAwayHost() {
  const activeSession = usePhoneAwayStore((state) => state.session);

  useEffect(() => {
    const { session } = usePhoneAwayStore.getState();
    if (session && getServerNow() < Date.parse(session.endAt)) navigationRef.navigate("PhoneAway");
  }, []);

  if (!activeSession) return null;
  return (
    <>
      <ExpiryTimer endAt={activeSession.endAt} />
      <GatheringSync gatheringId={activeSession.gatheringId} />
    </>
  );
}
