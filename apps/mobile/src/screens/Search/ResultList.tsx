import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../components/labels';
import { RestaurantDishRow } from '../../components/RestaurantDishRow';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';
import { NoteResultRow, PersonResultRow, RestaurantResultRow } from './ResultRows';
import { getItemKey, type GroupName, type SearchItem } from './searchItems';

const groupLabels: Record<GroupName, { title: string; singular: string }> = {
  restaurants: { title: 'Restaurants', singular: 'restaurant' },
  dishes: { title: 'Dishes', singular: 'dish' },
  people: { title: 'People', singular: 'person' },
  notes: { title: 'Notes', singular: 'note' },
};

interface ResultListProps {
  items: SearchItem[];
  /** The list returns to its top when this text changes. */
  searchedText: string;
  onShowMore: (group: GroupName) => void;
}

export function ResultList({ items, searchedText, onShowMore }: ResultListProps) {
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchedText]);

  function renderItem({ item }: { item: SearchItem }) {
    switch (item.type) {
      case 'heading':
        return (
          <SectionHeading style={styles.heading}>
            {groupLabels[item.group].title} · {formatNumber(item.count)}
          </SectionHeading>
        );
      case 'showMore':
        return (
          <TextButton
            label="Show more"
            accessibilityLabel={`Show more, ${formatCount(item.count, groupLabels[item.group].singular, item.group)} left`}
            icon="chevronDown"
            onPress={() => onShowMore(item.group)}
            style={styles.showMore}
          />
        );
      case 'restaurants':
        return (
          <RestaurantResultRow
            restaurant={item.result}
            nameRanges={item.result.title.ranges}
            areaRanges={item.result.areaText.ranges}
          />
        );
      case 'dishes':
        return <RestaurantDishRow dish={item.result} matchRanges={item.result.title.ranges} />;
      case 'people':
        return <PersonResultRow person={item.result} />;
      case 'notes':
        return <NoteResultRow note={item.result} />;
    }
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  showMore: { paddingVertical: spacing.sm },
  heading: { paddingTop: spacing.lg },
});
