import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { PersonChip } from '../../components/PersonChip';
import { SectionHeading } from '../../components/SectionHeading';
import type { RestaurantListing } from '../../domain/types';
import { usePeople } from '../../hooks/people';
import { useRecentRestaurants } from '../../hooks/restaurants';
import { spacing } from '../../theme';
import { RestaurantResultRow } from './ResultRows';

const PERSON_COUNT = 8;
const RESTAURANT_COUNT = 5;
const DISH_COUNT = 5;

function listLikedDishNames(restaurants: RestaurantListing[]): string[] {
  const names = restaurants
    .flatMap((restaurant) => restaurant.topDishes)
    .filter((dish) => dish.verdict === 'liked')
    .map((dish) => dish.name);
  return [...new Set(names)].slice(0, DISH_COUNT);
}

function SuggestionSection({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

/** What Search offers before anything is typed, all from the user's own notebook. */
export function SearchSuggestions({ onSearch }: { onSearch: (text: string) => void }) {
  const people = usePeople(PERSON_COUNT).data;
  const restaurants = useRecentRestaurants(RESTAURANT_COUNT).data;
  if (!people || !restaurants) {
    return null;
  }
  return (
    <View style={styles.sections}>
      <SuggestionSection title="Who likes what">
        {people.map(({ personKey, name }) => (
          <PersonChip key={personKey} personKey={personKey} name={name} />
        ))}
      </SuggestionSection>
      <SuggestionSection title="Dishes you liked lately">
        {listLikedDishNames(restaurants).map((name) => (
          <ChoiceChip
            key={name}
            label={name}
            icon="search"
            iconColor="textSecondary"
            onPress={() => onSearch(name)}
          />
        ))}
      </SuggestionSection>
      {restaurants.length > 0 && (
        <View>
          <SectionHeading>Recent restaurants</SectionHeading>
          {restaurants.map((restaurant) => (
            <RestaurantResultRow key={restaurant.id} restaurant={restaurant} />
          ))}
        </View>
      )}
      <AppText preset="caption" color="textSecondary">
        Search finds restaurants, dishes, people and any word in your notes. It works offline.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingTop: spacing.sm },
  section: { gap: spacing.xs },
});
