import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import type { LocationPermission } from "@/adapters/location";
import { showDialog } from "@/stores/dialog.store";

import { useStartSignal } from "./useOwnSignal";
import { useLocationPermission } from "../useLocationPermission";

type InsufficientPermission = Exclude<LocationPermission, "precise">;

/** Returns a function that gives a permission state's explanation and its way forward. */
export function usePermissionPrompt(onGranted?: () => void) {
  const { t } = useTranslation();
  const { location, system } = getAdapters();
  const permissionRequest = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess(permission) {
      if (permission === "precise") onGranted?.();
    },
  });

  return (permission: InsufficientPermission) => ({
    title: t(`signal.permission.${permission}.title`),
    message: t(`signal.permission.${permission}.message`),
    action:
      permission === "undetermined"
        ? { label: t("signal.permission.allow"), onPress: () => permissionRequest.mutate() }
        : { label: t("common.openSettings"), onPress: () => void system.openAppSettings() },
  });
}

/** Starts the signal, or explains the missing permission. `onStarted` runs once it is on. */
export function useSignalActivation(onStarted?: () => void) {
  const permission = useLocationPermission();
  const start = useStartSignal();
  const getPrompt = usePermissionPrompt(startSignal);

  function startSignal() {
    start.mutate(undefined, { onSuccess: (signal) => signal && onStarted?.() });
  }

  function activate() {
    if (permission === "precise") return startSignal();
    const { action, ...texts } = getPrompt(permission ?? "undetermined");
    showDialog({ ...texts, actions: [{ ...action, tone: "primary" }] });
  }

  return { activate, isPending: start.isPending };
}
