import { request } from "./http";

export const localitiesApi = {
  search: (query: string) => request("get", "/localities", { query: { query } }),
  getNearest: (geohash: string) => request("get", "/localities/nearest", { query: { geohash } }),
};
