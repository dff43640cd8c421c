import { useState } from 'react';

import type { DishSummary } from '../../../domain/types';
import { FieldAnchor } from '../FieldAnchor';
import type { ReviewControl } from '../reviewControl';
import { CollapsedDishRow } from './CollapsedDishRow';
import { DishDetailFields } from './DishDetailFields';

interface DishRowProps {
  control: ReviewControl;
  index: number;
  /** Whether the row was added without a name. */
  isNew: boolean;
  earlierDishes: DishSummary[];
  onRemove: () => void;
}

export function DishRow({ isNew, earlierDishes, ...rowProps }: DishRowProps) {
  const [view, setView] = useState<'collapsed' | 'expanded' | 'new'>(isNew ? 'new' : 'collapsed');
  return (
    <FieldAnchor name={`dishes.${rowProps.index}`}>
      {view === 'collapsed' ? (
        <CollapsedDishRow
          {...rowProps}
          earlierDishes={earlierDishes}
          onExpand={() => setView('expanded')}
        />
      ) : (
        <DishDetailFields
          {...rowProps}
          isAutoFocused={view === 'new'}
          onDone={() => setView('collapsed')}
        />
      )}
    </FieldAnchor>
  );
}
