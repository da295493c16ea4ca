import { request } from "./http";

export const connectionsApi = {
  list: (cursor?: string) => request("get", "/connections", { query: { cursor } }),
  get: (id: string) =>
    request("get", "/connections/{connection_id}", { path: { connection_id: id } }),
  remove: (id: string) =>
    request("delete", "/connections/{connection_id}", { path: { connection_id: id } }),
};
