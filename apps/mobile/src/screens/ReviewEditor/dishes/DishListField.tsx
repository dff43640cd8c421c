import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { MAX_DISH_COUNT } from '../../../domain/limits';
import type { Verdict } from '../../../domain/types';
import type { ReviewValues } from '../../../domain/validation';
import { useDishSummaries } from '../../../hooks/restaurants';
import { spacing } from '../../../theme';
import type { ReviewFormMethods } from '../reviewControl';
import { DishRow } from './DishRow';
import { EarlierDishChips } from './EarlierDishChips';

interface DishListFieldProps {
  form: ReviewFormMethods;
  restaurantId: string | undefined;
  isEdit: boolean;
}

interface RemovedDish {
  index: number;
  dish: ReviewValues['dishes'][number];
}

export function DishListField({ form, restaurantId, isEdit }: DishListFieldProps) {
  const { control, getValues } = form;
  const { fields, insert, remove } = useFieldArray({ control, name: 'dishes' });
  const earlierDishes = useDishSummaries(restaurantId).data ?? [];
  const [removedDish, setRemovedDish] = useState<RemovedDish | null>(null);
  const removalMessage = removedDish && `Removed ${removedDish.dish.name}`;
  const isFull = fields.length >= MAX_DISH_COUNT;
  useAnnouncement(removalMessage);

  function insertDish(index: number, dish: RemovedDish['dish']) {
    setRemovedDish(null);
    insert(index, dish, { shouldFocus: false });
  }

  function appendDish(name: string, verdict: Verdict | null) {
    insertDish(fields.length, { name, verdict, rating: null, note: '' });
  }

  function removeDish(index: number) {
    const dish = getValues(`dishes.${index}`);
    setRemovedDish(dish.name.trim() === '' ? null : { index, dish });
    remove(index);
  }

  return (
    <View>
      <SectionHeading>Dishes</SectionHeading>
      {fields.map(({ id, name }, index) => (
        <DishRow
          key={id}
          control={control}
          index={index}
          isNew={name === ''}
          // The history of an edited review's dishes would count the review itself.
          earlierDishes={isEdit ? [] : earlierDishes}
          onRemove={() => removeDish(index)}
        />
      ))}
      {removedDish && (
        <View style={styles.undoRow}>
          <AppText color="textSecondary" style={styles.removalMessage}>
            {removalMessage}
          </AppText>
          <TextButton
            label="Undo"
            onPress={() => insertDish(removedDish.index, removedDish.dish)}
          />
        </View>
      )}
      {isFull ? (
        <AppText preset="caption" color="textSecondary" style={styles.limitMessage}>
          A review can hold up to {MAX_DISH_COUNT} dishes.
        </AppText>
      ) : (
        <>
          <TextButton icon="add" label="Add a dish" onPress={() => appendDish('', null)} />
          <EarlierDishChips control={control} earlierDishes={earlierDishes} onAdd={appendDish} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  undoRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  removalMessage: { flex: 1 },
  limitMessage: { marginTop: spacing.sm },
});
