import { useMutation, useQuery } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import type { OwnSignal } from "@/services/generated/api";
import { queryClient } from "@/services/queryClient";
import { signalsApi } from "@/services/signals.api";
import { useClockStore } from "@/stores/clock.store";
import { showToast } from "@/stores/toast.store";
import { encodeSearchCell } from "@/utils/geohash";

const OWN_SIGNAL_KEY = ["own-signal"];

function setOwnSignal(signal: OwnSignal | null): void {
  queryClient.setQueryData(OWN_SIGNAL_KEY, signal);
}

/** `data` is null while the signal is off. It becomes null at the deadline, also offline. */
export function useOwnSignal() {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const query = useQuery({
    queryKey: OWN_SIGNAL_KEY,
    queryFn: async () => (await signalsApi.getOwn()).signal,
    meta: { isPersisted: true },
  });
  const expiresAt = query.data?.expiresAt;

  useEffect(() => {
    if (!expiresAt) return;
    const remainingMs = Date.parse(expiresAt) - (Date.now() + offsetMs);
    const timer = setTimeout(() => setOwnSignal(null), remainingMs);
    return () => clearTimeout(timer);
  }, [expiresAt, offsetMs]);

  return query;
}

/** Resolves to null when location services are off or there is no fix. */
export function readDeviceCell(): Promise<string | null> {
  return getAdapters()
    .location.getPosition()
    .then(encodeSearchCell, () => null);
}

/** The mutation's `data` is null when the device gave no position. */
export function useStartSignal() {
  return useMutation({
    async mutationFn() {
      const geohash = await readDeviceCell();
      return geohash ? (await signalsApi.start(geohash)).signal : null;
    },
    onSuccess: (signal) =>
      signal ? setOwnSignal(signal) : showToast(t("signal.noPosition"), "error"),
  });
}

export function useEndSignal() {
  return useMutation({ mutationFn: signalsApi.end, onSuccess: () => setOwnSignal(null) });
}
