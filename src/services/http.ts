import axios, { type AxiosRequestConfig } from "axios";

import { getAdapters } from "@/adapters/adapters";
import { useConnectivityStore } from "@/stores/connectivity.store";
import { useSessionStore } from "@/stores/session.store";

import { ApiError } from "./errors";
import type { ErrorResponse, paths } from "./generated/api";
import { endSession } from "./session";

const TIMEOUT_MS = 15_000;
const GATEWAY_FAILURE_STATUSES = [502, 504];

type Method = "get" | "post" | "put" | "delete";
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];
type JsonContent<T> = T extends { content: { "application/json": infer Json } } ? Json : void;
type Success<Operation> = Operation extends { responses: infer R }
  ? JsonContent<R[keyof R & (200 | 201 | 204)]>
  : never;
type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { "application/json": infer Json } ? Json : FormData }
  : { body?: never };
type ParameterOptions<Operation> = Operation extends { parameters: infer P } ? P : never;
type TransferOptions = Pick<AxiosRequestConfig, "timeout" | "signal" | "onUploadProgress">;

interface RequestOptions extends TransferOptions {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

export function getApiUrl(path: string): string {
  return `${getAdapters().apiUrl}${path}`;
}

export function getAuthHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertFailure(failure: unknown): ApiError {
  const response = axios.isAxiosError<Partial<ErrorResponse> | undefined>(failure)
    ? failure.response
    : undefined;
  if (!response || GATEWAY_FAILURE_STATUSES.includes(response.status))
    return new ApiError("network");
  return new ApiError(response.data?.code ?? "unexpected", {
    field: response.data?.field,
    retryAfterSeconds: response.data?.retryAfterSeconds,
  });
}

/** Calls the API. The OpenAPI file types the path, the options and the result. Rejects with ApiError. */
export function request<M extends Method, P extends PathWith<M>>(
  method: M,
  pathTemplate: P,
  options: ParameterOptions<paths[P][M]> & BodyOption<paths[P][M]> & TransferOptions,
): Promise<Success<paths[P][M]>>;
export async function request(
  method: Method,
  pathTemplate: string,
  options: object,
): Promise<unknown> {
  const { path, query, header, body, ...transferOptions }: RequestOptions = options;
  const { token } = useSessionStore.getState();
  try {
    const response = await axios.request({
      method,
      url: getApiUrl(
        pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(path?.[name] ?? "")),
      ),
      params: query,
      // FastAPI reads a list as a repeated key, without the brackets that axios adds by default.
      paramsSerializer: { indexes: null },
      data: body,
      headers: { ...getAuthHeaders(), ...header },
      timeout: TIMEOUT_MS,
      ...transferOptions,
    });
    useConnectivityStore.setState({ isServerUnreachable: false });
    return response.data;
  } catch (failure) {
    if (axios.isCancel(failure)) throw failure;
    const error = convertFailure(failure);
    useConnectivityStore.setState({ isServerUnreachable: error.code === "network" });
    // The token comparison keeps a late reply to an earlier session from ending the current one.
    if (error.code === "unauthenticated" && token && token === useSessionStore.getState().token) {
      await endSession("revoked");
    }
    throw error;
  }
}
