import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import { showToast } from "@/stores/toast.store";

/** On a device without a dialer, shows `phoneNumber` instead. */
export function openDialer(phoneNumber: string): void {
  getAdapters()
    .system.openDialer(phoneNumber)
    .catch(() => showToast(t("safety.dialerFailed", { number: phoneNumber }), "error"));
}

/** On a device without an SMS app, offers `body` to the share sheet instead. */
export function openSmsComposer(phoneNumber: string, body: string): void {
  const { system } = getAdapters();
  system
    .openSmsComposer(phoneNumber, body)
    .catch(() => system.shareText(body))
    .catch(() => showToast(t("safety.plan.composerFailed"), "error"));
}
