import { PageHeader } from '../components/PageHeader';
import { QueryFallback } from '../components/QueryFallback';
import { RecordMealButton } from '../components/RecordMealButton';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { useAdvisorMessages } from '../hooks/advisorMessages';
import { useAdvisorContext } from '../hooks/advisorQuestion';
import { NO_REVIEWS_MESSAGE } from './Advisor/advisorText';
import { AdvisorChat } from './Advisor/AdvisorChat';

export function AdvisorScreen() {
  const contextQuery = useAdvisorContext();
  const messagesQuery = useAdvisorMessages();
  const context = contextQuery.data;
  const messages = messagesQuery.data;

  if (context && messages && (context.reviewCount > 0 || messages.length > 0)) {
    return <AdvisorChat context={context} messages={messages} />;
  }
  return (
    <ScreenLayout header={<PageHeader title="Advisor" />}>
      {context && messages ? (
        <StateView
          icon="ai"
          tone="ai"
          title={NO_REVIEWS_MESSAGE}
          message="Then ask where to eat, what to reorder and what to avoid. Every answer comes from your own meals."
        >
          <RecordMealButton />
        </StateView>
      ) : (
        <QueryFallback query={context ? messagesQuery : contextQuery} />
      )}
    </ScreenLayout>
  );
}
