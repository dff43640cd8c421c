import type { ReviewContext } from '../../domain/reviewContext';
import type { QuestionFailure } from '../../hooks/advisorQuestion';

export const NO_REVIEWS_MESSAGE = 'Add a few reviews first.';

export const failureMessages: Record<QuestionFailure, string> = {
  timeout: 'The Advisor took too long to answer.',
  network: 'The Advisor couldn’t be reached. Check your connection.',
  invalidResponse: 'Nothing got through. This Wi-Fi may need you to sign in.',
  unavailable: 'The Advisor is busy right now.',
  refused: 'The Advisor couldn’t take this question. Try other words.',
  cancelled: 'This question was stopped.',
  storage: 'Your phone couldn’t save the answer. It may be out of space.',
};

/** Says what a question is sent with, and whether older reviews are left out. */
export function describeContext({ isTrimmed, reviewCount }: ReviewContext): string {
  return isTrimmed
    ? `Your question and latest ${reviewCount} reviews go to our AI service. Answers leave older reviews out.`
    : 'Your question and reviews go to our AI service.';
}
