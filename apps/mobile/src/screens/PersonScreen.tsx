import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListScreenLayout } from '../components/ListScreenLayout';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { QueryFallback } from '../components/QueryFallback';
import { RestaurantDishRow } from '../components/RestaurantDishRow';
import { ReviewRow } from '../components/ReviewRow';
import { StateView } from '../components/StateView';
import type { RestaurantDish, Review, Verdict } from '../domain/types';
import { usePerson } from '../hooks/people';
import { useReviewList } from '../hooks/reviews';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import { PersonHeader } from './Person/PersonHeader';
import { PersonTabs, type PersonTab } from './Person/PersonTabs';

const emptyTitles: Record<Verdict, string> = {
  liked: 'No favourites yet',
  neutral: 'Nothing so-so',
  disliked: 'Nothing to avoid',
};

function isReview(item: Review | RestaurantDish): item is Review {
  return 'id' in item;
}

export function PersonScreen({ route }: StackScreenProps<'Person'>) {
  const { personKey } = route.params;
  const personQuery = usePerson(personKey);
  const reviewsQuery = useReviewList({ personKey });
  const [selectedTab, setSelectedTab] = useState<PersonTab>();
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

  // Dishes are sorted by verdict, so the screen opens on the first tab that has content.
  const tab = selectedTab ?? person.dishes[0]?.latestVerdict ?? 'reviews';
  const showsReviews = tab === 'reviews';
  return (
    <ListScreenLayout<Review | RestaurantDish>
      title={person.name}
      data={
        showsReviews
          ? reviewsQuery.data
          : person.dishes.filter((dish) => dish.latestVerdict === tab)
      }
      keyExtractor={(item) => (isReview(item) ? item.id : `${item.restaurantId} ${item.nameKey}`)}
      getItemType={(item) => (isReview(item) ? 'review' : 'dish')}
      renderItem={({ item }) =>
        isReview(item) ? (
          <ReviewRow review={item} showsRestaurant />
        ) : (
          <RestaurantDishRow dish={item} isGroupedByVerdict />
        )
      }
      onEndReached={
        showsReviews ? () => void reviewsQuery.fetchNextPage({ cancelRefetch: false }) : undefined
      }
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          <PersonHeader name={person.name} />
          <PersonTabs person={person} selectedTab={tab} onSelect={setSelectedTab} />
        </View>
      }
      ListEmptyComponent={
        showsReviews ? (
          <QueryFallback query={reviewsQuery} />
        ) : (
          <StateView
            icon={tab}
            tone={tab}
            title={emptyTitles[tab]}
            message={`Dishes you mark as ${tab} in this person’s reviews will show up here.`}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
