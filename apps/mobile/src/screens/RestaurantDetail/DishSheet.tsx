import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import type { DishSummary } from '../../domain/types';
import { useReviewList } from '../../hooks/reviews';
import { DishHistory } from './DishHistory';
import { DishRenameForm } from './DishRenameForm';

interface DishSheetProps {
  restaurantId: string;
  dish: DishSummary;
  /** Every dish of the restaurant, for finding a name that the rename would merge with. */
  dishes: DishSummary[];
  onClose: () => void;
}

export function DishSheet({ restaurantId, dish, dishes, onClose }: DishSheetProps) {
  const [isRenaming, setIsRenaming] = useState(false);
  const reviewsQuery = useReviewList({ restaurantId, dishKey: dish.nameKey });

  // The sheet opens once its height is known.
  if (reviewsQuery.isPending) {
    return null;
  }
  return (
    <BottomSheet title={isRenaming ? `Rename ${dish.name}` : dish.name} onClose={onClose}>
      {isRenaming ? (
        <DishRenameForm restaurantId={restaurantId} dish={dish} dishes={dishes} onDone={onClose} />
      ) : (
        <DishHistory
          reviewsQuery={reviewsQuery}
          dish={dish}
          onRename={() => setIsRenaming(true)}
          onLeave={onClose}
        />
      )}
    </BottomSheet>
  );
}
