import type { AgeCheck, ProfileInput, SignUpInput } from "./generated/api";
import { request } from "./http";

export const profileApi = {
  getAccount: () => request("get", "/me", {}),
  checkAge: (body: AgeCheck) => request("post", "/me/age-check", { body }),
  createProfile: (body: SignUpInput) => request("post", "/me/profile", { body }),
  updateProfile: (body: ProfileInput) => request("put", "/me/profile", { body }),
  updateTimeZone: (timeZone: string) => request("put", "/me/time-zone", { body: { timeZone } }),
};
