import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictLabels } from '../components/labels';
import { ListScreenLayout } from '../components/ListScreenLayout';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { QueryFallback } from '../components/QueryFallback';
import { RestaurantDishRow } from '../components/RestaurantDishRow';
import { ReviewRow } from '../components/ReviewRow';
import { StateView } from '../components/StateView';
import { VerdictBadge } from '../components/VerdictBadge';
import { usePerson } from '../hooks/people';
import { useReviewList } from '../hooks/reviews';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import { PersonHeader, type PersonTab } from './Person/PersonHeader';
import { buildDishItems, buildReviewItems, type PersonItem } from './Person/personItems';

function renderItem({ item }: { item: PersonItem }) {
  switch (item.type) {
    case 'heading':
      return (
        <View accessible role="heading" style={styles.heading}>
          <VerdictBadge
            verdict={item.verdict}
            label={`${verdictLabels[item.verdict]} · ${item.dishCount.toLocaleString('en-US')}`}
          />
        </View>
      );
    case 'dish':
      return <RestaurantDishRow dish={item.dish} isGroupedByVerdict />;
    case 'review':
      return <ReviewRow review={item.review} showsRestaurant />;
  }
}

export function PersonScreen({ route }: StackScreenProps<'Person'>) {
  const { personKey } = route.params;
  const personQuery = usePerson(personKey);
  const reviewsQuery = useReviewList({ personKey });
  const [tab, setTab] = useState<PersonTab>('dishes');
  const person = personQuery.data;

  if (!person) {
    return (
      <MissingRecordScreen
        query={personQuery}
        title="No reviews left"
        message="None of your reviews names this person any more."
      />
    );
  }

  const isDishesTab = tab === 'dishes';
  return (
    <ListScreenLayout
      title={person.name}
      data={isDishesTab ? buildDishItems(person.dishes) : buildReviewItems(reviewsQuery.data ?? [])}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={
        isDishesTab ? undefined : () => void reviewsQuery.fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={2}
      ListHeaderComponent={<PersonHeader person={person} tab={tab} onSelectTab={setTab} />}
      ListEmptyComponent={
        isDishesTab ? (
          <StateView
            icon="person"
            title="No dishes yet"
            message="Add dishes to these reviews, and you’ll see what went down well and what didn’t."
          />
        ) : (
          <QueryFallback query={reviewsQuery} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
});
