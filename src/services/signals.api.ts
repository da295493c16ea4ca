import type { WaveLine } from "./generated/api";
import { request } from "./http";

export const signalsApi = {
  getOwn: () => request("get", "/me/signal", {}),
  start: (geohash: string) => request("put", "/me/signal", { body: { geohash } }),
  end: () => request("delete", "/me/signal", {}),
  listNearby: (geohash: string, cursor?: string) =>
    request("get", "/signals", { query: { geohash, cursor } }),
  listWaves: (cursor?: string) => request("get", "/me/waves", { query: { cursor } }),
  sendWave: (signalId: string, line: WaveLine) =>
    request("post", "/signals/{signal_id}/waves", {
      path: { signal_id: signalId },
      body: { line },
    }),
};
