import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { verdictLabels } from '../../../components/labels';
import { PressableArea } from '../../../components/PressableArea';
import { VERDICTS } from '../../../domain/types';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing, tones, useColors } from '../../../theme';
import type { ReviewControl } from '../reviewControl';

interface VerdictSelectorProps {
  control: ReviewControl;
  index: number;
  /** Shows each verdict's word beside its icon. */
  hasWords: boolean;
  /** The options do not grow. Yoga would give a row of growing options its neighbour's width. */
  isInline?: boolean;
}

export function VerdictSelector({ control, index, hasWords, isInline }: VerdictSelectorProps) {
  const { field } = useController({ control, name: `dishes.${index}.verdict` });
  const dishName = useWatch({ control, name: `dishes.${index}.name` }).trim() || 'this dish';
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={`Verdict on ${dishName}`} style={styles.row}>
      {VERDICTS.map((option) => {
        const isSelected = option === field.value;
        const { fill, text } = tones[option];
        return (
          <PressableArea
            key={option}
            role="radio"
            label={`${verdictLabels[option]}, ${dishName}`}
            aria-checked={isSelected}
            onPress={() => {
              haptics.triggerFeedback('selection');
              field.onChange(option);
            }}
            style={[
              styles.option,
              !isInline && styles.growingOption,
              isSelected && { backgroundColor: colors[fill] },
            ]}
          >
            <Icon name={option} size={18} color={isSelected ? text : 'iconMuted'} maxScale={2} />
            {hasWords && (
              <AppText preset="captionStrong" color={isSelected ? text : 'textSecondary'}>
                {verdictLabels[option]}
              </AppText>
            )}
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  option: {
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  growingOption: { flexGrow: 1 },
});
