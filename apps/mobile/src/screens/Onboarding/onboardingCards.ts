import type { ComponentType } from 'react';

import type { IconName } from '../../components/icons';
import { AdvisorIllustration } from './AdvisorIllustration';
import type { IllustrationProps } from './IllustrationParts';
import { PrivacyIllustration } from './PrivacyIllustration';
import { VoiceIllustration } from './VoiceIllustration';

export interface OnboardingCard {
  title: string;
  message: string;
  Illustration: ComponentType<IllustrationProps>;
  /** Replaces the illustration when the text is large. */
  icon: IconName;
}

export const ONBOARDING_CARDS: OnboardingCard[] = [
  {
    title: 'Say it while you can still taste it',
    message:
      'Talk for a few seconds after a meal. Aftertaste turns it into a review you can check and keep.',
    Illustration: VoiceIllustration,
    icon: 'microphone',
  },
  {
    title: 'Know what to order next time',
    message:
      'Ask the Advisor where to eat, what to reorder and what to skip. It answers from your own reviews.',
    Illustration: AdvisorIllustration,
    icon: 'ai',
  },
  {
    title: 'Your notebook, on\u00a0your phone',
    message:
      'No account, no ads. Audio and text go to our AI service to write reviews, summaries and answers, and aren’t kept there.',
    Illustration: PrivacyIllustration,
    icon: 'lock',
  },
];
