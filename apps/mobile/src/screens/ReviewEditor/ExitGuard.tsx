import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { areValuesEqual, type EditorSession } from '../../domain/editorSession';
import type { ReviewControl } from './reviewControl';
import type { ReviewSubmission } from './useReviewSubmission';

const prompts = {
  new: { title: 'Discard this review?', discardSubtitle: 'What you entered is deleted' },
  draft: { title: 'Discard this review?', discardSubtitle: 'The recording is deleted too' },
  saved: { title: 'Discard your changes?', discardSubtitle: 'The review stays as it was' },
};

interface ExitGuardProps {
  control: ReviewControl;
  session: EditorSession;
  submission: ReviewSubmission;
}

/** Asks before Cancel, Android's back button or the iOS swipe would lose input or a recording. */
export function ExitGuard({ control, session, submission }: ExitGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasInput = useWatch({
    control,
    compute: (values) => !areValuesEqual(values, session.initialValues),
  });
  const { kind } = session.target;

  usePreventRemove(hasInput || kind === 'draft', ({ data: { action } }) => {
    if (submission.hasEnded()) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  if (blockedAction === null) {
    return null;
  }
  const leave = () => navigation.dispatch(blockedAction);
  return (
    <ActionSheet
      title={prompts[kind].title}
      onClose={() => setBlockedAction(null)}
      actions={[
        { title: 'Keep editing', icon: 'edit', onPress: () => {} },
        {
          title: 'Finish later',
          subtitle: 'Pick it up again from Restaurants',
          icon: 'clock',
          onPress: () => submission.postpone(leave),
        },
        {
          title: 'Discard',
          subtitle: prompts[kind].discardSubtitle,
          icon: 'delete',
          tone: 'error',
          onPress: () => submission.discard(leave),
        },
      ]}
    />
  );
}
