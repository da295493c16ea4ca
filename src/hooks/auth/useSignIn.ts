import { useMutation } from "@tanstack/react-query";
import { getLocales } from "expo-localization";

import { authApi } from "@/services/auth.api";
import { endSession, startSession } from "@/services/session";

/** The API takes a country. A locale can instead name a region such as "419", Latin America. */
export function getDeviceCountry(): string | undefined {
  return getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
}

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
