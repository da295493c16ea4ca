import { t } from "i18next";

import type { ErrorCode, ErrorResponse } from "./generated/api";

type FailureCode = ErrorCode | "network" | "unexpected";

/** A failed request. It holds no URL, header or body, so it is safe to report. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly code: FailureCode,
    readonly details: Partial<Pick<ErrorResponse, "field" | "retryAfterSeconds">> = {},
  ) {
    super(`request failed with code=${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether repeating the same request could succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, "network", "unexpected", "unavailable");
}

/** Whether the server hides or denies the data, so that a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, "not_found", "forbidden");
}

/** The one mapping from an error to a sentence for the member. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return t("errors.unexpected");
  const minutes = Math.ceil((error.details.retryAfterSeconds ?? 0) / 60);
  const delay =
    minutes > 90
      ? t("common.hours", { count: Math.ceil(minutes / 60) })
      : t("common.minutes", { count: minutes });
  return t(`errors.${error.code}`, { delay, defaultValue: t("errors.unexpected") });
}
