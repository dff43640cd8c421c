import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { PressableArea } from '../../../components/PressableArea';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { buildNameKey } from '../../../domain/nameKey';
import type { DishSummary } from '../../../domain/types';
import { spacing, useIsLargeText } from '../../../theme';
import type { ReviewControl } from '../reviewControl';
import { describeDish } from './describeDish';
import { VerdictSelector } from './VerdictSelector';

interface CollapsedDishRowProps {
  control: ReviewControl;
  index: number;
  earlierDishes: DishSummary[];
  onExpand: () => void;
  onRemove: () => void;
}

/** A name and a one-tap verdict. Pressing the name opens the name, stars and note for editing. */
export function CollapsedDishRow({
  control,
  index,
  earlierDishes,
  onExpand,
  onRemove,
}: CollapsedDishRowProps) {
  const isLargeText = useIsLargeText();
  const dish = useWatch({ control, name: `dishes.${index}` });
  const errors = useFormState({ control, name: `dishes.${index}` }).errors.dishes?.[index];
  const dishKey = buildNameKey(dish.name);
  const title = dish.name.trim() || 'Unnamed dish';
  const caption = describeDish(
    dish,
    earlierDishes.find(({ nameKey }) => nameKey === dishKey),
  );

  return (
    <SwipeableRow
      actions={[{ label: 'Remove', icon: 'delete', isDestructive: true, onPress: onRemove }]}
    >
      {(isOpen) => (
        <>
          <View style={styles.content}>
            <View style={[styles.summary, !isLargeText && styles.summaryRow]}>
              <PressableArea
                label={`${title}, ${caption}`}
                accessibilityHint="Opens the name, stars and note"
                onPress={isOpen ? undefined : onExpand}
                style={!isLargeText && styles.rowText}
              >
                <AppText preset="rowTitle">{title}</AppText>
                <AppText preset="caption" color="textSecondary" numberOfLines={3}>
                  {caption}
                </AppText>
              </PressableArea>
              <VerdictSelector
                control={control}
                index={index}
                hasWords={false}
                isInline={!isLargeText}
              />
            </View>
            <FieldError message={(errors?.name ?? errors?.verdict ?? errors?.note)?.message} />
          </View>
          <Divider />
        </>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.sm },
  summary: { gap: spacing.sm },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
});
