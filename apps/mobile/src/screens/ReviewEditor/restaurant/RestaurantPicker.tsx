import { StyleSheet, View } from 'react-native';

import { MenuRow } from '../../../components/MenuRow';
import { MonogramTile } from '../../../components/MonogramTile';
import { ResultRow } from '../../../components/ResultRow';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import type { RestaurantListing } from '../../../domain/types';
import { useRecentRestaurants, type RestaurantMatches } from '../../../hooks/restaurants';
import { spacing } from '../../../theme';
import { RestaurantChips } from './RestaurantChips';
import { describeSavedRestaurant } from './RestaurantIdentity';

const RECENT_COUNT = 6;
const MATCH_COUNT = 4;

interface RestaurantPickerProps {
  name: string;
  matches: RestaurantMatches | undefined;
  isAutoFocused: boolean;
  onChangeName: (name: string) => void;
  onChoose: (name: string) => void;
}

export function RestaurantPicker({
  name,
  matches,
  isAutoFocused,
  onChangeName,
  onChoose,
}: RestaurantPickerProps) {
  const recentRestaurants = useRecentRestaurants(RECENT_COUNT).data ?? [];
  const trimmedName = name.trim();

  function renderMatch(restaurant: RestaurantListing) {
    const caption = describeSavedRestaurant(restaurant);
    return (
      <ResultRow
        key={restaurant.id}
        labelParts={[restaurant.name, caption]}
        title={restaurant.name}
        caption={caption}
        leading={<MonogramTile name={restaurant.name} isSmall isMuted={restaurant.closed} />}
        onPress={() => onChoose(restaurant.name)}
      />
    );
  }

  return (
    <View>
      <SectionHeading style={styles.heading}>Where did you eat?</SectionHeading>
      <SearchField
        label="Restaurant"
        placeholder="Restaurant"
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={() => onChoose(trimmedName)}
        autoCapitalize="words"
        autoFocus={isAutoFocused}
        returnKeyType="done"
      />
      {trimmedName === '' && (
        <RestaurantChips heading="Recent" restaurants={recentRestaurants} onChoose={onChoose} />
      )}
      {trimmedName !== '' && matches && (
        <View style={styles.matches}>
          {matches.exactMatch && renderMatch(matches.exactMatch)}
          {[...matches.partialMatches, ...matches.nearMatches]
            .slice(0, MATCH_COUNT)
            .map(renderMatch)}
          {matches.exactMatch === null && (
            <MenuRow
              icon="add"
              title={`Add “${trimmedName}”`}
              subtitle="New restaurant"
              onPress={() => onChoose(trimmedName)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  matches: { marginTop: spacing.xs },
});
