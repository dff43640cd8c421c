import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/types';

const FEEDBACK_TYPES = {
  impact: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  triggerFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]),
};
