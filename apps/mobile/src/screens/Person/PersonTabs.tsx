import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatNumber, verdictLabels } from '../../components/labels';
import { PressableArea } from '../../components/PressableArea';
import { VERDICTS } from '../../domain/types';
import type { PersonDetail } from '../../hooks/people';
import { radii, spacing, tones, useColors, useIsLargeText } from '../../theme';

const TABS = [...VERDICTS, 'reviews'] as const;

export type PersonTab = (typeof TABS)[number];

interface CountTileProps {
  tab: PersonTab;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function CountTile({ tab, count, isSelected, onPress }: CountTileProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isReviews = tab === 'reviews';
  const title = isReviews ? 'Reviews' : verdictLabels[tab];
  const countText = formatNumber(count);
  const tone = tones[isReviews ? 'primary' : tab];
  return (
    <PressableArea
      role="tab"
      label={`${countText} ${title}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.halfWidthTile,
        {
          backgroundColor: colors[isSelected ? tone.fill : 'surface'],
          borderColor: colors[isSelected ? tone.text : 'surface'],
        },
      ]}
    >
      {!isLargeText && <Icon name={isReviews ? 'star' : tab} size={14} color={tone.text} />}
      <AppText preset="rowTitle" color={isSelected ? tone.text : 'text'}>
        {countText}
      </AppText>
      <AppText preset="caption" color={isSelected ? tone.text : 'textSecondary'}>
        {title}
      </AppText>
    </PressableArea>
  );
}

interface PersonTabsProps {
  person: PersonDetail;
  selectedTab: PersonTab;
  onSelect: (tab: PersonTab) => void;
}

/** The number of dishes with each verdict, and of reviews. Each tile selects its list. */
export function PersonTabs({ person, selectedTab, onSelect }: PersonTabsProps) {
  function countItems(tab: PersonTab): number {
    return tab === 'reviews'
      ? person.reviewCount
      : person.dishes.filter((dish) => dish.latestVerdict === tab).length;
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <CountTile
          key={tab}
          tab={tab}
          count={countItems(tab)}
          isSelected={tab === selectedTab}
          onPress={() => onSelect(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  halfWidthTile: { flexBasis: '40%' },
});
