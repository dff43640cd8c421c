import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { PressableArea } from '../../../components/PressableArea';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { buildNameKey } from '../../../domain/nameKey';
import type { DishSummary } from '../../../domain/types';
import { spacing, useIsLargeText } from '../../../theme';
import { FieldAnchor } from '../FieldAnchor';
import type { ReviewControl } from '../reviewControl';
import { describeDish } from './describeDish';
import { DishDetailFields } from './DishDetailFields';
import { VerdictSelector } from './VerdictSelector';

interface DishRowProps {
  control: ReviewControl;
  index: number;
  earlierDishes: DishSummary[];
  onRemove: () => void;
}

/** A name and a one-tap verdict. Pressing the name opens the name, stars and note for editing. */
export function DishRow({ control, index, earlierDishes, onRemove }: DishRowProps) {
  const name = `dishes.${index}` as const;
  const isLargeText = useIsLargeText();
  const dish = useWatch({ control, name });
  const verdict = useController({ control, name: `${name}.verdict` });
  const dishErrors = useFormState({ control, name }).errors.dishes?.[index];
  const [isExpanded, setIsExpanded] = useState(dish.name === '');
  const hasTextError = Boolean(dishErrors?.name ?? dishErrors?.note);
  if (hasTextError && !isExpanded) {
    setIsExpanded(true);
  }

  const dishName = dish.name.trim() || 'this dish';
  const verdictSelector = (
    <VerdictSelector
      dishName={dishName}
      verdict={verdict.field.value}
      onChange={verdict.field.onChange}
    />
  );
  const history = earlierDishes.find(({ nameKey }) => nameKey === buildNameKey(dish.name));
  const caption = describeDish(dish, history);

  return (
    <FieldAnchor name={name}>
      {isExpanded ? (
        <DishDetailFields
          control={control}
          index={index}
          dishName={dishName}
          isNew={dish.name === ''}
          verdictSelector={verdictSelector}
          verdictError={verdict.fieldState.error?.message}
          onRemove={onRemove}
          onDone={() => (dish.name === '' && dish.note === '' ? onRemove() : setIsExpanded(false))}
        />
      ) : (
        <SwipeableRow
          actions={[{ label: 'Remove', icon: 'delete', isDestructive: true, onPress: onRemove }]}
        >
          <View style={styles.content}>
            <View style={[styles.summary, !isLargeText && styles.summaryRow]}>
              <PressableArea
                label={`${dishName}, ${caption}`}
                accessibilityHint="Opens the name, stars and note"
                onPress={() => setIsExpanded(true)}
                style={styles.text}
              >
                <AppText preset="rowTitle">{dish.name}</AppText>
                <AppText preset="caption" color="textSecondary" numberOfLines={3}>
                  {caption}
                </AppText>
              </PressableArea>
              {verdictSelector}
            </View>
            <FieldError message={verdict.fieldState.error?.message} />
          </View>
        </SwipeableRow>
      )}
      <Divider />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.sm },
  summary: { gap: spacing.sm },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
