import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import type { StepDescription, StepState } from './describeProgress';
import { STEP_INDICATOR_SIZE, StepIndicator } from './StepIndicator';

const stateLabels: Record<StepState, string> = {
  upcoming: 'not started',
  active: 'in progress',
  waiting: 'waiting',
  failed: 'failed',
  done: 'done',
};

interface ProcessingStepProps extends StepDescription {
  title: string;
  /** Draws the line that leads on to the next step. */
  hasNextStep?: boolean;
  children?: ReactNode;
}

export function ProcessingStep({
  title,
  state,
  detail,
  hasNextStep = false,
  children,
}: ProcessingStepProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stackedStep : styles.step}>
      <View style={styles.rail}>
        <StepIndicator state={state} />
        {hasNextStep && !isLargeText && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLargeText && styles.contentBesideRail]}>
        <View
          accessible
          role="group"
          aria-label={`${title}, ${stateLabels[state]}. ${detail}`}
          style={styles.titles}
        >
          <AppText preset="rowTitle" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          <AppText preset="caption" color={state === 'failed' ? 'errorText' : 'textSecondary'}>
            {detail}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  stackedStep: { gap: spacing.sm },
  rail: { width: STEP_INDICATOR_SIZE, alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  contentBesideRail: { flex: 1 },
  titles: { minHeight: STEP_INDICATOR_SIZE, justifyContent: 'center' },
}));
