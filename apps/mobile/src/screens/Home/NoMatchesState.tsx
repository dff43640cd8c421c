import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import type { HomeFilter, HomeView } from '../../domain/types';
import { useUpdateSettings } from '../../hooks/settings';

const titles: Record<HomeFilter, string> = {
  all: 'No open restaurants',
  dineIn: 'No dine-in places',
  takeaway: 'No takeaways',
};

export function NoMatchesState({ view }: { view: HomeView }) {
  const updateSettings = useUpdateSettings();
  return (
    <StateView
      icon={view.homeFilter === 'all' ? 'closed' : view.homeFilter}
      title={titles[view.homeFilter]}
      message={view.hideClosed ? 'Closed places are hidden.' : undefined}
    >
      <Button
        label="Show all restaurants"
        variant="tinted"
        onPress={() => updateSettings.mutate({ homeFilter: 'all', hideClosed: false })}
      />
    </StateView>
  );
}
