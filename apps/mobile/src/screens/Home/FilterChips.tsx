import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { formatNumber, kindLabels } from '../../components/labels';
import { MODES, type HomeView } from '../../domain/types';
import type { RestaurantCounts } from '../../hooks/restaurants';
import { useUpdateSettings } from '../../hooks/settings';

const FILTERS = ['all', ...MODES] as const;
const filterLabels = { all: 'All', ...kindLabels };

export function FilterChips({ view, counts }: { view: HomeView; counts: RestaurantCounts }) {
  const updateSettings = useUpdateSettings();
  return (
    <ChipRow isScrollable>
      {FILTERS.map((homeFilter) => (
        <ChoiceChip
          key={homeFilter}
          label={`${filterLabels[homeFilter]} ${formatNumber(counts[homeFilter])}`}
          isSelected={homeFilter === view.homeFilter}
          onPress={() => updateSettings.mutate({ homeFilter })}
        />
      ))}
      {(counts.closed > 0 || view.hideClosed) && (
        <ChoiceChip
          label="Hide closed"
          icon={view.hideClosed ? 'check' : undefined}
          isSelected={view.hideClosed}
          onPress={() => updateSettings.mutate({ hideClosed: !view.hideClosed })}
        />
      )}
    </ChipRow>
  );
}
