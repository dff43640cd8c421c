import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollEdgeDivider } from '../../components/ScrollEdges';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { AdvisorContext } from '../../database/advisor';
import type { AdvisorMessage } from '../../domain/types';
import { useClearAdvisorMessages } from '../../hooks/advisorMessages';
import { useAdvisorQuestion } from '../../hooks/advisorQuestion';
import { useIsOnline } from '../../hooks/connectivity';
import { useServices } from '../../services/ServicesContext';
import { spacing, useIsLargeText } from '../../theme';
import { describeContext, NO_REVIEWS_MESSAGE } from './advisorText';
import { MessageList } from './MessageList';
import { QuestionComposer } from './QuestionComposer';
import { SuggestionList } from './SuggestionList';
import { WelcomeView } from './WelcomeView';

interface AdvisorChatProps {
  context: AdvisorContext;
  messages: AdvisorMessage[];
}

export function AdvisorChat({ context, messages }: AdvisorChatProps) {
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const clearMessages = useClearAdvisorMessages();
  const { unansweredQuestion, latestAnswer, askQuestion, cancelQuestion } = useAdvisorQuestion();
  useAnnouncement(latestAnswer);

  // The saved message appears in `messages` just before its question stops being pending.
  const isUnsaved = unansweredQuestion && unansweredQuestion.id !== messages.at(-1)?.id;
  const items = isUnsaved ? [...messages, unansweredQuestion] : messages;
  const hasItems = items.length > 0;
  const hasReviews = context.reviewCount > 0;
  const canAsk = isOnline && hasReviews;
  const isBusy = unansweredQuestion?.failure === null;
  const nextQuestions = context.suggestedQuestions.filter(
    (question) => question !== items.at(-1)?.question,
  );

  async function confirmClear() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Clear your Advisor history?',
      message: 'This deletes your questions and their answers. Your reviews stay.',
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelQuestion();
      clearMessages.mutate(undefined, {
        onError: () => void dialogs.showMessage('Couldn’t clear your history', 'Try again.'),
      });
    }
  }

  const contextNote = (
    <AppText preset="caption" color="textSecondary" isCentered style={styles.contextNote}>
      {describeContext(context)}
    </AppText>
  );
  // With large text, the suggestions and the note scroll, which leaves the answers enough height.
  const showsChips = hasItems && !isLargeText;
  const footer = (
    <>
      {!showsChips && (
        <SuggestionList
          questions={nextQuestions}
          isDisabled={!canAsk || isBusy}
          onAsk={askQuestion}
        />
      )}
      {isLargeText && contextNote}
    </>
  );
  const offlineMessage = isLargeText ? 'You’re offline.' : 'You’re offline. Reconnect to ask.';

  // The view spans from the top of the window to the tab bar, so it needs no keyboard offset.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenLayout
        isScrollable={false}
        header={
          <PageHeader title="Advisor">
            {hasItems && (
              <IconButton
                icon="delete"
                label="Clear history"
                fill="surface"
                onPress={() => void confirmClear()}
              />
            )}
          </PageHeader>
        }
      >
        {hasItems ? (
          <MessageList items={items} canRetry={canAsk} onRetry={askQuestion} footer={footer} />
        ) : (
          <WelcomeView footer={footer} />
        )}
        <ScrollEdgeDivider edge="bottom" />
        {!canAsk && (
          <View style={styles.banner}>
            {hasReviews ? (
              <Banner icon="offline" tone="neutral" message={offlineMessage} />
            ) : (
              <Banner icon="ai" tone="ai" message={NO_REVIEWS_MESSAGE} />
            )}
          </View>
        )}
        <QuestionComposer
          suggestedQuestions={showsChips && canAsk ? nextQuestions : []}
          isDisabled={!canAsk}
          isBusy={isBusy}
          onAsk={askQuestion}
        />
        {!isLargeText && contextNote}
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  contextNote: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
