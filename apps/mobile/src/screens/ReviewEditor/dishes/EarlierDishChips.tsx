import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { buildNameKey } from '../../../domain/nameKey';
import type { DishSummary, Verdict } from '../../../domain/types';
import type { ReviewControl } from '../reviewControl';

const CHIP_COUNT_STEP = 8;

interface EarlierDishChipsProps {
  control: ReviewControl;
  earlierDishes: DishSummary[];
  onAdd: (name: string, verdict: Verdict) => void;
}

/** This restaurant's dishes that the review lacks. One tap adds a dish with its last verdict. */
export function EarlierDishChips({ control, earlierDishes, onAdd }: EarlierDishChipsProps) {
  const [chipCount, setChipCount] = useState(CHIP_COUNT_STEP);
  const usedKeys = useWatch({
    control,
    name: 'dishes',
    compute: (dishes) => dishes.map(({ name }) => buildNameKey(name)),
  });
  const unusedDishes = earlierDishes.filter(({ nameKey }) => !usedKeys.includes(nameKey));

  return (
    <ChipRow>
      {unusedDishes.slice(0, chipCount).map(({ nameKey, name, latestVerdict }) => (
        <ChoiceChip
          key={nameKey}
          label={name}
          accessibilityLabel={`Add ${name}, ${latestVerdict} last time`}
          icon={latestVerdict}
          iconColor={`${latestVerdict}Text`}
          onPress={() => onAdd(name, latestVerdict)}
        />
      ))}
      {unusedDishes.length > chipCount && (
        <ChoiceChip label="More…" onPress={() => setChipCount(chipCount + CHIP_COUNT_STEP)} />
      )}
    </ChipRow>
  );
}
