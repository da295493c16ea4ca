import { t } from "i18next";

import { getAdapters } from "@/adapters/adapters";
import { showToast } from "@/stores/toast.store";

import type { Venue } from "./generated/api";

export function openDirections({ address, locality, pin }: Venue): void {
  getAdapters()
    .system.openDirections(`${address}, ${locality.name}`, pin)
    .catch(() => showToast(t("gatherings.detail.noMapsApp"), "error"));
}
