import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import type { RestaurantListing } from '../../../domain/types';
import { useRestaurantMatches } from '../../../hooks/restaurants';
import { spacing } from '../../../theme';
import { FieldAnchor } from '../FieldAnchor';
import type { ReviewControl } from '../reviewControl';
import { ChosenRestaurantCard } from './ChosenRestaurantCard';
import { NewRestaurantFields } from './NewRestaurantFields';
import { RestaurantChips } from './RestaurantChips';
import { RestaurantPicker } from './RestaurantPicker';

const SUGGESTION_COUNT = 3;

interface RestaurantFieldProps {
  control: ReviewControl;
  /** Receives the saved restaurant, null for a new name, or undefined before the first lookup. */
  onMatchChange: (restaurant: RestaurantListing | null | undefined) => void;
}

/** The name in the field is the value, so Save also accepts one that was typed and not picked. */
export function RestaurantField({ control, onMatchChange }: RestaurantFieldProps) {
  const { field, fieldState } = useController({ control, name: 'restaurantName' });
  const [view, setView] = useState<'picker' | 'focusedPicker' | 'card'>(
    field.value === '' ? 'picker' : 'card',
  );
  const matchesQuery = useRestaurantMatches(field.value);
  const matches = matchesQuery.data;
  const exactMatch = matches?.exactMatch;

  useEffect(() => onMatchChange(exactMatch), [onMatchChange, exactMatch]);

  function chooseName(name: string) {
    Keyboard.dismiss();
    field.onChange(name);
    setView(name.trim() === '' ? 'picker' : 'card');
  }

  const isMatchKnown = matches !== undefined && !matchesQuery.isPlaceholderData;
  const isNew = isMatchKnown && exactMatch === null;
  const similarRestaurants = [...(matches?.nearMatches ?? []), ...(matches?.partialMatches ?? [])];

  return (
    <FieldAnchor name="restaurantName" style={styles.field}>
      {view === 'card' ? (
        <ChosenRestaurantCard
          name={field.value}
          restaurant={isMatchKnown ? exactMatch : undefined}
          onChangePress={() => setView('focusedPicker')}
        />
      ) : (
        <RestaurantPicker
          name={field.value}
          matches={matches}
          isAutoFocused={view === 'focusedPicker'}
          onChangeName={field.onChange}
          onChoose={chooseName}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      {view === 'card' && isNew && (
        <>
          <RestaurantChips
            heading="Did you mean"
            restaurants={similarRestaurants.slice(0, SUGGESTION_COUNT)}
            onChoose={chooseName}
          />
          <NewRestaurantFields control={control} />
        </>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
