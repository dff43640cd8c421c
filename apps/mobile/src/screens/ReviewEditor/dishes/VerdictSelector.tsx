import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { verdictLabels } from '../../../components/labels';
import { PressableArea } from '../../../components/PressableArea';
import { VERDICTS, type Verdict } from '../../../domain/types';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing, tones, useColors } from '../../../theme';

interface VerdictSelectorProps {
  dishName: string;
  verdict: Verdict | null;
  onChange: (verdict: Verdict) => void;
}

export function VerdictSelector({ dishName, verdict, onChange }: VerdictSelectorProps) {
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={`Verdict on ${dishName}`} style={styles.row}>
      {VERDICTS.map((option) => {
        const isSelected = option === verdict;
        const { fill, text } = tones[option];
        return (
          <PressableArea
            key={option}
            role="radio"
            label={`${verdictLabels[option]}, ${dishName}`}
            aria-checked={isSelected}
            onPress={() => {
              haptics.triggerFeedback('selection');
              onChange(option);
            }}
            style={[styles.option, isSelected && { backgroundColor: colors[fill] }]}
          >
            <Icon name={option} size={18} color={isSelected ? text : 'iconMuted'} maxScale={2} />
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  option: { flexGrow: 1, alignItems: 'center', padding: spacing.sm, borderRadius: radii.field },
});
