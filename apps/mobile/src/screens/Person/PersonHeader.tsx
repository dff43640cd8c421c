import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCount, joinDetails } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { PersonDetail } from '../../hooks/people';
import { spacing, useIsLargeText } from '../../theme';
import { getNamePreset } from '../RestaurantDetail/RestaurantHeader';

const TAB_OPTIONS = [
  { value: 'dishes', label: 'Dishes' },
  { value: 'reviews', label: 'Reviews' },
] as const;

export type PersonTab = (typeof TAB_OPTIONS)[number]['value'];

interface PersonHeaderProps {
  person: PersonDetail;
  tab: PersonTab;
  onSelectTab: (tab: PersonTab) => void;
}

export function PersonHeader({ person, tab, onSelectTab }: PersonHeaderProps) {
  const isLargeText = useIsLargeText();
  const { name, reviewCount, dishes } = person;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        {!isLargeText && <MonogramTile name={name} isRound />}
        <View style={styles.text}>
          <AppText role="heading" preset={getNamePreset(name)}>
            {name}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {joinDetails([
              formatCount(reviewCount, 'review'),
              dishes.length > 0 && formatCount(dishes.length, 'dish', 'dishes'),
            ])}
          </AppText>
        </View>
      </View>
      <SegmentedControl label="Show" options={TAB_OPTIONS} value={tab} onChange={onSelectTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
