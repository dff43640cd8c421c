import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { SkeletonParagraph } from '../../components/SkeletonParagraph';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { splitAnswer } from '../../domain/answerLinks';
import type { AdvisorMessage } from '../../domain/types';
import type { QuestionFailure } from '../../hooks/advisorQuestion';
import { createThemedStyles, spacing, useIsLargeText } from '../../theme';
import { failureMessages } from './advisorText';
import { CitationCard } from './CitationCard';

const PENDING_MESSAGE = 'Reading your reviews…';

export function QuestionBubble({ question }: { question: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.question, !useIsLargeText() && styles.narrowQuestion]}>
      <AppText selectable color="onPrimary">
        {question}
      </AppText>
    </View>
  );
}

function ReplyBubble({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isAi style={[styles.reply, !useIsLargeText() && styles.narrowReply]}>
      {children}
    </Card>
  );
}

export const AnswerBubble = memo(function AnswerBubble({ message }: { message: AdvisorMessage }) {
  const navigation = useNavigation();
  const restaurants = message.citations.flatMap(({ restaurant }) => restaurant ?? []);

  function openRestaurant(restaurantId: string) {
    navigation.navigate('RestaurantDetail', { restaurantId });
  }

  return (
    <ReplyBubble>
      <AppText>
        {splitAnswer(message).map(({ text, mention }) =>
          mention === null ? (
            text
          ) : (
            <AppText
              key={mention.start}
              role="link"
              preset="bodyStrong"
              color="primary"
              onPress={() => openRestaurant(mention.restaurantId)}
            >
              {text}
            </AppText>
          ),
        )}
      </AppText>
      {restaurants.map((restaurant, index) => (
        // The key is the index, so that a recycled list cell reuses its cards.
        <CitationCard
          key={index}
          restaurant={restaurant}
          onPress={() => openRestaurant(restaurant.id)}
        />
      ))}
    </ReplyBubble>
  );
});

export function PendingBubble() {
  useAnnouncement(PENDING_MESSAGE);
  return (
    <ReplyBubble>
      <AppText preset="captionStrong" color="aiTitle">
        {PENDING_MESSAGE}
      </AppText>
      <SkeletonParagraph label="Waiting for the answer" lineCount={3} />
    </ReplyBubble>
  );
}

interface FailureBubbleProps {
  failure: QuestionFailure;
  canRetry: boolean;
  onRetry: () => void;
}

export function FailureBubble({ failure, canRetry, onRetry }: FailureBubbleProps) {
  const styles = useStyles();
  return (
    <ReplyBubble>
      <FieldError message="No answer" />
      <AppText>{failureMessages[failure]}</AppText>
      <TextButton
        label="Try again"
        icon="retry"
        isDisabled={!canRetry}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </ReplyBubble>
  );
}

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

const useStyles = createThemedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: BUBBLE_RADIUS,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  narrowQuestion: { maxWidth: '86%' },
  reply: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: BUBBLE_RADIUS,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  narrowReply: { marginRight: spacing.xl },
  // The touch target's spare height overlaps the bubble's padding.
  retryButton: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -10 },
}));
