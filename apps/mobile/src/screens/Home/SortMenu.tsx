import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { HomeSort } from '../../domain/types';
import { useUpdateSettings } from '../../hooks/settings';

const SORT_OPTIONS: (Pick<SheetAction, 'title' | 'icon'> & { homeSort: HomeSort })[] = [
  { homeSort: 'recent', title: 'Most recent', icon: 'clock' },
  { homeSort: 'rating', title: 'Highest rated', icon: 'star' },
  { homeSort: 'mostVisited', title: 'Most visited', icon: 'dineIn' },
  { homeSort: 'name', title: 'Name', icon: 'sortByName' },
];

export function SortMenu({ currentSort, onClose }: { currentSort: HomeSort; onClose: () => void }) {
  const updateSettings = useUpdateSettings();
  return (
    <ActionSheet
      title="Sort by"
      actions={SORT_OPTIONS.map(({ homeSort, ...option }) => ({
        ...option,
        isSelected: homeSort === currentSort,
        onPress: () => updateSettings.mutate({ homeSort }),
      }))}
      onClose={onClose}
    />
  );
}
