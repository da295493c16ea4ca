import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { replaceCachedItem } from "@/hooks/pagedCache";
import type { NearbySignal, WaveLine } from "@/services/generated/api";
import { signalsApi } from "@/services/signals.api";
import { showToast } from "@/stores/toast.store";

import { usePagedQuery } from "../usePagedQuery";
import { useSocketEvent } from "../useSocketEvent";

const WAVES_KEY = ["received-waves"];

function announceConnection(alias: string): void {
  showToast(t("signal.wave.connectedToast", { alias }));
}

export function useReceivedWaves() {
  useSocketEvent("wave:new", ({ wave }) => replaceCachedItem(WAVES_KEY, wave.id, wave));
  useSocketEvent("wave:returned", ({ alias }) => announceConnection(alias));
  return usePagedQuery({ queryKey: WAVES_KEY, fetchPage: signalsApi.listWaves });
}

export function useSendWave(signal: NearbySignal) {
  return useMutation({
    mutationFn: (line: WaveLine) => signalsApi.sendWave(signal.id, line),
    onSuccess({ connectionId }) {
      if (connectionId) announceConnection(signal.alias);
    },
  });
}
