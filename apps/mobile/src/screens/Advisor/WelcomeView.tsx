import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { StateView } from '../../components/StateView';
import { createThemedStyles, radii, spacing } from '../../theme';

const MAX_QUESTION_COUNT = 4;

interface WelcomeViewProps {
  questions: string[];
  canAsk: boolean;
  onAsk: (question: string) => void;
  footer: ReactNode;
}

/** The state with reviews but no questions yet. */
export function WelcomeView({ questions, canAsk, onAsk, footer }: WelcomeViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <StateView
        icon="ai"
        tone="ai"
        title="What are you hungry for?"
        message="Every answer comes from your own reviews."
      />
      {questions.slice(0, MAX_QUESTION_COUNT).map((question) => (
        <PressableArea
          key={question}
          label={question}
          disabled={!canAsk}
          onPress={() => onAsk(question)}
          style={styles.question}
        >
          <View style={styles.questionText}>
            <AppText>{question}</AppText>
          </View>
          <Icon name="arrowUp" size={13} color="aiTitle" />
        </PressableArea>
      ))}
      {footer}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.aiBorder,
    backgroundColor: colors.aiFill,
  },
  questionText: { flex: 1 },
}));
