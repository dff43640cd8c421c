import { StyleSheet, View } from 'react-native';

import { RESTAURANT_KINDS, type RestaurantKind } from '../domain/types';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { kindLabels } from './labels';
import { SegmentedControl } from './SegmentedControl';

const LABEL = 'Type of restaurant';
const OPTIONS = RESTAURANT_KINDS.map((value) => ({ value, label: kindLabels[value] }));

interface KindSelectorProps {
  value: RestaurantKind;
  onChange: (kind: RestaurantKind) => void;
}

export function KindSelector({ value, onChange }: KindSelectorProps) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden preset="captionStrong" color="textSecondary">
        {LABEL}
      </AppText>
      <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
