import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { createThemedStyles, radii, spacing } from '../../theme';

const MAX_QUESTION_COUNT = 4;

interface SuggestionListProps {
  questions: string[];
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

/** Suggested questions as full-width rows, whose text wraps. */
export function SuggestionList({ questions, isDisabled, onAsk }: SuggestionListProps) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {questions.slice(0, MAX_QUESTION_COUNT).map((question) => (
        <PressableArea
          key={question}
          label={question}
          disabled={isDisabled}
          onPress={() => onAsk(question)}
          style={styles.row}
        >
          <AppText color="primary" style={styles.question}>
            {question}
          </AppText>
          <Icon name="arrowUp" size={13} color="primary" />
        </PressableArea>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  question: { flex: 1 },
}));
