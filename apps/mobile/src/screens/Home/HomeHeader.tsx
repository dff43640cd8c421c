import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import type { HomeSort } from '../../domain/types';
import { useSettings, useUpdateSettings } from '../../hooks/settings';

const SORT_OPTIONS: (Pick<SheetAction, 'title' | 'icon'> & { homeSort: HomeSort })[] = [
  { homeSort: 'recent', title: 'Most recent', icon: 'clock' },
  { homeSort: 'rating', title: 'Highest rated', icon: 'star' },
  { homeSort: 'mostVisited', title: 'Most visited', icon: 'dineIn' },
  { homeSort: 'name', title: 'Name', icon: 'sortByName' },
];

export function HomeHeader({ isSortable }: { isSortable: boolean }) {
  const navigation = useNavigation();
  const currentSort = useSettings().data?.homeSort;
  const updateSettings = useUpdateSettings();
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);

  return (
    <>
      <PageHeader title="Restaurants">
        <IconButton
          icon="add"
          label="Add a restaurant"
          fill="surface"
          onPress={() => navigation.navigate('RestaurantEditor', {})}
        />
        {isSortable && (
          <IconButton
            icon="sort"
            label="Sort"
            fill="surface"
            onPress={() => setIsSortMenuOpen(true)}
          />
        )}
      </PageHeader>
      {isSortMenuOpen && (
        <ActionSheet
          title="Sort by"
          actions={SORT_OPTIONS.map(({ homeSort, ...option }) => ({
            ...option,
            isSelected: homeSort === currentSort,
            onPress: () => updateSettings.mutate({ homeSort }),
          }))}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </>
  );
}
