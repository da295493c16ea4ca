import axios, { AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { ErrorResponse } from "@/services/generated/api";

const replies = new Map<string, { status: number; data: unknown }>();
let requests: { route: string; body: unknown; query: unknown }[] = [];

function findReply(route: string, query: object = {}) {
  const keys = Object.entries(query).map(([name, value]) => `${route}?${name}=${value}`);
  return replies.get(keys.find((key) => replies.has(key)) ?? route);
}

async function answerRequest(config: InternalAxiosRequestConfig) {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  requests.push({
    route,
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    query: config.params,
  });
  const reply = findReply(route, config.params);
  if (!reply) throw new AxiosError(`no reply is set for ${route}`, AxiosError.ERR_NETWORK);
  const response = { ...reply, statusText: "", headers: {}, config };
  if (reply.status >= 400) throw new AxiosError("refused", undefined, config, null, response);
  return response;
}

axios.defaults.adapter = answerRequest;

/**
 * Answers the app's requests by route, such as "GET /me". A reply's route may name one query
 * parameter, as in "GET /agenda?section=going". Any other route is unreachable.
 */
export const fakeServer = {
  reply: (route: string, data?: unknown) => replies.set(route, { status: 200, data }),
  replyWithPage: (route: string, items: unknown[]) =>
    fakeServer.reply(route, { items, nextCursor: null }),
  refuse: (route: string, error: Partial<ErrorResponse>) =>
    replies.set(route, { status: 400, data: error }),
  listRequests: (route: string) => requests.filter((request) => request.route === route),
  reset() {
    replies.clear();
    requests = [];
  },
};
