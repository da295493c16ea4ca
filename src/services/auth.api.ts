import type { CodeRequest, VerifyRequest } from "./generated/api";
import { request } from "./http";

export const authApi = {
  requestCode: (body: CodeRequest) => request("post", "/auth/code", { body }),
  verifyCode: (body: VerifyRequest) => request("post", "/auth/verify", { body }),
  signOut: () => request("delete", "/auth/session", {}),
};
