import type { AudioPlayer } from "expo-audio";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MissedCall, VoicemailDetail } from "@/services/generated/api";
import { downloadVoicemail, findVoicemailDownload } from "@/services/voicemailDownloads";
import { useIsOffline } from "@/stores/connectivity.store";
import { showToast } from "@/stores/toast.store";

import { useAudioPlayback } from "./useAudioPlayback";
import { useMarkVoicemailHeard } from "./useVoicemails";

export interface VoicemailPlayback {
  player: AudioPlayer;
  /** The voicemail that `player` holds. */
  loadedId: string | null;
  loadingId: string | null;
  playVoicemail: (voicemail: VoicemailDetail) => Promise<void>;
}

/** Plays one voicemail of `calls` at a time, downloading it on first use. */
export function useVoicemailPlayback(calls: MissedCall[] | undefined): VoicemailPlayback {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { player, playFile } = useAudioPlayback();
  const markHeard = useMarkVoicemailHeard();
  const [loaded, setLoaded] = useState<{ id: string; uri: string } | null>(null);
  const [loadingId, setLoadingId] = useState<string | null>(null);
  const requestedId = useRef<string | null>(null);

  const isRemoved = loaded !== null && !calls?.some((call) => call.voicemail?.id === loaded.id);
  useEffect(() => {
    if (isRemoved) player.pause();
  }, [isRemoved, player]);

  async function resolveUri(id: string): Promise<string | null> {
    if (loaded?.id === id) return loaded.uri;
    return (await findVoicemailDownload(id)) ?? (isOffline ? null : downloadVoicemail(id));
  }

  async function playVoicemail({ id, heard }: VoicemailDetail) {
    requestedId.current = id;
    setLoadingId(id);
    try {
      const uri = await resolveUri(id);
      if (requestedId.current !== id) return;
      if (!uri) return showToast(t("voicemail.notDownloaded"), "error");
      const hasStarted = await playFile(uri);
      if (!hasStarted) return;
      setLoaded({ id, uri });
      if (!heard) markHeard.mutate(id);
    } catch {
      showToast(t("voicemail.playFailed"), "error");
    } finally {
      if (requestedId.current === id) setLoadingId(null);
    }
  }

  return { player, loadedId: loaded?.id ?? null, loadingId, playVoicemail };
}
