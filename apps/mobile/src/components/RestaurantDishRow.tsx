import { useNavigation } from '@react-navigation/native';

import type { TextRange } from '../domain/highlight';
import type { RestaurantDish } from '../domain/types';
import { HighlightedLabel } from './HighlightedLabel';
import { formatCount, joinDetails, verdictLabels } from './labels';
import { MonogramTile } from './MonogramTile';
import { ResultRow } from './ResultRow';
import { VerdictBadge } from './VerdictBadge';

interface RestaurantDishRowProps {
  dish: RestaurantDish;
  /** The parts of the name that match a search. */
  matchRanges?: TextRange[];
  /** In a list of one verdict, the row shows the restaurant's tile and no badge. */
  isGroupedByVerdict?: boolean;
}

function formatEntryCount(entryCount: number): string {
  return ['once', 'twice'][entryCount - 1] ?? formatCount(entryCount, 'time');
}

/** A dish in a list that spans several restaurants. It opens Restaurant Detail. */
export function RestaurantDishRow({
  dish,
  matchRanges = [],
  isGroupedByVerdict = false,
}: RestaurantDishRowProps) {
  const navigation = useNavigation();
  const { name, latestVerdict, restaurantId, restaurantName, restaurantClosed } = dish;
  const details = joinDetails([
    restaurantClosed ? `${restaurantName} (closed)` : restaurantName,
    formatEntryCount(dish.entryCount),
  ]);
  return (
    <ResultRow
      labelParts={[name, details, verdictLabels[latestVerdict]]}
      title={<HighlightedLabel text={name} ranges={matchRanges} />}
      caption={details}
      leading={
        isGroupedByVerdict && (
          <MonogramTile name={restaurantName} isSmall isMuted={restaurantClosed} />
        )
      }
      trailing={!isGroupedByVerdict && <VerdictBadge verdict={latestVerdict} />}
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId })}
    />
  );
}
