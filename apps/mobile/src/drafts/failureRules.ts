import type { ApiFailure } from '../api/ApiError';
import type { Draft } from '../domain/types';

const MAX_ATTEMPTS = 3;
const INITIAL_BACKOFF_MS = 5000;
const BACKOFF_FACTOR = 4;
const MAX_RETRY_AFTER_SECONDS = 300;

export type DraftFailure =
  | ApiFailure
  | { kind: 'audioMissing' }
  /** The database or the file system rejected an operation. */
  | { kind: 'storage' };

/**
 * Returns what `failure` changes in a draft that has already used `attempts` attempts. `errorCode`
 * is the server's code for a refusal, and otherwise the kind of the failure.
 */
export function getFailureChanges(
  failure: DraftFailure,
  attempts: number,
): Partial<Pick<Draft, 'status' | 'attempts' | 'errorCode' | 'error'>> {
  switch (failure.kind) {
    case 'cancelled':
      return { status: 'pending' };
    case 'refused':
      return { status: 'failed', errorCode: failure.code ?? failure.kind, error: failure.detail };
    case 'audioMissing':
      return { status: 'failed', errorCode: failure.kind };
    default:
      return {
        status: attempts + 1 >= MAX_ATTEMPTS ? 'failed' : 'pending',
        attempts: attempts + 1,
        errorCode: failure.kind,
      };
  }
}

/** 5 seconds after the first failed attempt, and 20 after the second. */
export function getBackoffMs(attempts: number): number {
  return INITIAL_BACKOFF_MS * BACKOFF_FACTOR ** (attempts - 1);
}

/** The wait that the server's `Retry-After` asks for, or 0. */
export function getRetryAfterMs(failure: DraftFailure): number {
  const seconds = failure.kind === 'unavailable' ? (failure.retryAfterSeconds ?? 0) : 0;
  return Math.min(seconds, MAX_RETRY_AFTER_SECONDS) * 1000;
}
