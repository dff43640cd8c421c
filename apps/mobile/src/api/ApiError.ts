import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import type { components } from './generated/schema';

export type ApiErrorCode = components['schemas']['ErrorCode'];

export type ApiFailure =
  | { kind: 'timeout' }
  | { kind: 'network' }
  /** The caller's signal aborted the request. */
  | { kind: 'cancelled' }
  /** A 2xx response of the wrong shape, as a captive portal sends. */
  | { kind: 'invalidResponse' }
  /** A 5xx response. The same request may succeed later. */
  | { kind: 'unavailable'; retryAfterSeconds: number | null }
  /** A 4xx response. `code` is an `ApiErrorCode`, or null if the body was not the API's. */
  | { kind: 'refused'; code: string | null; detail: string };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed with kind=${failure.kind}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

/** Classifies an error that axios threw. */
export function classifyRequestError(error: unknown): ApiFailure {
  if (isCancel(error)) {
    return { kind: 'cancelled' };
  }
  if (!isAxiosError(error) || error.response === undefined) {
    return { kind: 'network' };
  }
  const { status, headers } = error.response;
  if (status >= 400 && status < 500) {
    const body = errorBodySchema.safeParse(error.response.data).data;
    return { kind: 'refused', code: body?.code ?? null, detail: body?.detail ?? `HTTP ${status}` };
  }
  const retryAfterSeconds = Number(headers['retry-after']);
  return {
    kind: 'unavailable',
    retryAfterSeconds: retryAfterSeconds > 0 ? retryAfterSeconds : null,
  };
}
