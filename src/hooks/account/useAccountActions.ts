import { useMutation } from "@tanstack/react-query";

import { accountApi } from "@/services/account.api";
import { shareDownload } from "@/services/downloads";
import { endSession } from "@/services/session";

const EXPORT_FILE_NAME = "porchlight-export.zip";

export function useAcknowledgeWarning() {
  return useMutation({ mutationFn: accountApi.acknowledgeWarning });
}

export function useRequestDeletion() {
  return useMutation({
    mutationFn: accountApi.requestDeletion,
    onSuccess: () => endSession("deleted"),
  });
}

export function useCancelDeletion() {
  return useMutation({ mutationFn: accountApi.cancelDeletion });
}

export function useSignOutOtherDevices() {
  return useMutation({ mutationFn: accountApi.signOutOtherDevices });
}

export function useExportData() {
  return useMutation({
    mutationFn: () => shareDownload("/me/export", EXPORT_FILE_NAME, "application/zip"),
    meta: { skipsRefetch: true },
  });
}
