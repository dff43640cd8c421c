import type { ApiErrorCode } from '../../api/ApiError';
import type { Draft } from '../../domain/types';
import type { DraftFailure } from '../../drafts/failureRules';

export const PENDING_MESSAGE = 'Saved; will process when online.';

const TOO_LONG_MESSAGE = 'This recording is too long to write up.';

const failureMessages: Partial<Record<string, string>> = {
  timeout: 'The AI service took too long to answer.',
  network: 'The AI service couldn’t be reached.',
  invalidResponse: 'The connection isn’t getting through. This Wi-Fi may need you to sign in.',
  unavailable: 'The AI service is busy or down right now.',
  storage: 'Your phone couldn’t store the result. It may be out of space.',
  audioMissing: 'There’s no audio left to write up.',
  no_speech: 'We couldn’t hear any words in this recording.',
  audio_undecodable: 'This recording is damaged and couldn’t be read.',
  audio_too_long: TOO_LONG_MESSAGE,
  body_too_large: TOO_LONG_MESSAGE,
  invalid_request: 'The AI service couldn’t accept this recording.',
} satisfies Partial<Record<ApiErrorCode | DraftFailure['kind'], string>>;

/** Why the last attempt failed. For a code that the app does not know, it quotes the server. */
export function describeFailure({ errorCode, error }: Draft): string | null {
  if (errorCode === null) {
    return null;
  }
  return failureMessages[errorCode] ?? `The AI service turned this recording down: ${error}`;
}
