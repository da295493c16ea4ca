import { useMutation } from "@tanstack/react-query";

import { getAdapters } from "@/adapters/adapters";
import { accountApi } from "@/services/account.api";
import { ApiError } from "@/services/errors";
import { getApiUrl, getAuthHeaders } from "@/services/http";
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
    async mutationFn() {
      const { files } = getAdapters();
      await files
        .download(getApiUrl("/me/export"), getAuthHeaders(), EXPORT_FILE_NAME)
        .catch(() => Promise.reject(new ApiError("network")));
      await files.share(EXPORT_FILE_NAME, "application/zip");
    },
    meta: { skipsRefetch: true },
  });
}
