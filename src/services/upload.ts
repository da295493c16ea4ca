import { isTransientError } from "./errors";

const MAX_RETRY_COUNT = 3;

export const UPLOAD_TIMEOUT_MS = 120_000;

/** An upload mutation's `retry` option: three retries with backoff, and none after a refusal. */
export function shouldRetryUpload(failureCount: number, error: Error): boolean {
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}
