import { request } from "./http";

export const accountApi = {
  acknowledgeWarning: () => request("delete", "/me/warning", {}),
  requestDeletion: () => request("post", "/me/deletion", {}),
  cancelDeletion: () => request("delete", "/me/deletion", {}),
  signOutOtherDevices: () => request("delete", "/auth/other-sessions", {}),
};
