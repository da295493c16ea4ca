import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasErrorCode } from "@/services/errors";
import type { Account, OwnProfile, SignUpInput } from "@/services/generated/api";
import { profileApi } from "@/services/profile.api";
import { queryClient } from "@/services/queryClient";
import { endSession } from "@/services/session";
import { synchronizeClock } from "@/stores/clock.store";
import { useSessionStore } from "@/stores/session.store";
import { getDeviceTimeZone } from "@/utils/dates";

const ACCOUNT_KEY = ["account"];

async function fetchAccount(): Promise<Omit<Account, "serverTime">> {
  const { serverTime, ...account } = await profileApi.getAccount();
  synchronizeClock(serverTime);
  return account;
}

export function useAccount() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: fetchAccount,
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
}

/** Undefined before the profile is set up, and while the member signs out. */
export function useProfile(): OwnProfile | undefined {
  return useAccount().data?.profile ?? undefined;
}

export function useCheckAge() {
  return useMutation({
    mutationFn: (birthDate: string) =>
      profileApi.checkAge({ birthDate, timeZone: getDeviceTimeZone() }),
    onError: (error) => (hasErrorCode(error, "underage") ? endSession("underage") : undefined),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });
}

export function useCreateProfile() {
  return useMutation({
    mutationFn: (signUp: Omit<SignUpInput, "timeZone">) =>
      profileApi.createProfile({ ...signUp, timeZone: getDeviceTimeZone() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });
}

export function useUpdateProfile() {
  return useMutation({ mutationFn: profileApi.updateProfile, meta: { showsErrorInline: true } });
}

/** Keeps the server's copy of the time zone equal to the device's, for scheduled call times. */
export function useTimeZoneSync(): void {
  const { data, dataUpdatedAt } = useAccount();
  const storedTimeZone = data?.profile?.timeZone;
  const { mutate } = useMutation({
    mutationFn: profileApi.updateTimeZone,
    meta: { showsErrorInline: true, skipsRefetch: true },
  });

  useEffect(() => {
    if (storedTimeZone && storedTimeZone !== getDeviceTimeZone()) mutate(getDeviceTimeZone());
  }, [storedTimeZone, dataUpdatedAt, mutate]);
}
