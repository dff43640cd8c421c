import { isAxiosError } from 'axios';
import { z } from 'zod';

import { CloudError, type CloudFailure } from '../SyncStore';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorReason(error: unknown): string {
  if (!isAxiosError<string>(error) || !error.response) return '';
  try {
    return errorBodySchema.parse(JSON.parse(error.response.data)).error.errors[0]?.reason ?? '';
  } catch {
    return '';
  }
}

/** Whether Google advises repeating the request with exponential backoff. */
export function isRetryableError(error: unknown): boolean {
  const status = getHttpStatus(error) ?? 0;
  return status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(getErrorReason(error));
}

function getFailure(error: unknown): CloudFailure {
  const status = getHttpStatus(error);
  if (status === 401) return 'notSignedIn';
  if (status !== 403 || isRetryableError(error)) return 'unreachable';
  switch (getErrorReason(error)) {
    case 'storageQuotaExceeded':
      return 'storageFull';
    case 'insufficientPermissions':
      return 'consentRefused';
    default:
      return 'accessDenied';
  }
}

export function convertToCloudError(error: unknown): CloudError {
  return error instanceof CloudError
    ? error
    : new CloudError(getFailure(error), `Google Drive request failed: ${String(error)}`);
}
