import * as Linking from "expo-linking";
import { t } from "i18next";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/adapters";
import { useInviteLinkStore } from "@/stores/inviteLink.store";
import { useSessionStore } from "@/stores/session.store";
import { showToast } from "@/stores/toast.store";

const INVITE_URL_PATTERN = /\/invite\/([\w-]+)/;

function storeInviteCode(url: string | null): void {
  const pendingCode = url?.match(INVITE_URL_PATTERN)?.[1];
  if (!pendingCode) return;
  useInviteLinkStore.setState({ pendingCode });
  if (!useSessionStore.getState().token) showToast(t("hosting.inviteCode.signInFirst"));
}

/** Receives `porchlight://invite/<code>`, signed in or not. GatheringHost opens the code. */
export function useInviteLinkListener(): void {
  useEffect(() => {
    Linking.getInitialURL().then(storeInviteCode, getAdapters().crashReporter.recordError);
    const subscription = Linking.addEventListener("url", ({ url }) => storeInviteCode(url));
    return () => subscription.remove();
  }, []);
}
