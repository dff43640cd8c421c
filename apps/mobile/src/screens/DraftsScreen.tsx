import { StyleSheet } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { DetailBar } from '../components/DetailBar';
import { PageIntroduction } from '../components/PageIntroduction';
import { QueryFallback } from '../components/QueryFallback';
import { RecordMealButton } from '../components/RecordMealButton';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { useDrafts } from '../hooks/drafts';
import { spacing } from '../theme';
import { DraftCard } from './Drafts/DraftCard';

export function DraftsScreen() {
  const draftsQuery = useDrafts();
  const drafts = draftsQuery.data;

  function renderContent() {
    if (drafts === undefined) {
      return <QueryFallback query={draftsQuery} />;
    }
    if (drafts.length === 0) {
      return (
        <StateView
          icon="check"
          title="No drafts waiting"
          message="Voice notes wait here until you save them as reviews."
        >
          <RecordMealButton />
        </StateView>
      );
    }
    return (
      <>
        <PageIntroduction
          title="Drafts"
          message="Voice notes stay here until you save or delete them."
        />
        {drafts.map((draft) => (
          <Animated.View key={draft.id} entering={FadeIn} layout={LinearTransition}>
            <DraftCard draft={draft} />
          </Animated.View>
        ))}
      </>
    );
  }

  return (
    <ScreenLayout header={<DetailBar />} contentStyle={styles.content}>
      {renderContent()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
});
