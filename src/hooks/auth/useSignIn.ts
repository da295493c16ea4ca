import { useMutation } from "@tanstack/react-query";

import { authApi } from "@/services/auth.api";
import { endSession, startSession } from "@/services/session";
import { getDeviceCountry } from "@/utils/locale";

export function useRequestCode() {
  return useMutation({
    mutationFn: (identifier: string) =>
      authApi.requestCode({ identifier, region: getDeviceCountry() }),
    meta: { showsErrorInline: true },
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: authApi.verifyCode,
    onSuccess: ({ token }) => startSession(token),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: authApi.signOut,
    // The device is cleared even offline. The server's session then expires when idle.
    onSettled: () => endSession(null),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });
}
