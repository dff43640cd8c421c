import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/labels';
import { TextField } from '../../components/TextField';
import { buildNameKey } from '../../domain/nameKey';
import type { DishSummary } from '../../domain/types';
import { dishNameSchema } from '../../domain/validation';
import { useRenameDish } from '../../hooks/restaurants';
import { spacing } from '../../theme';

interface DishRenameFormProps {
  restaurantId: string;
  dish: DishSummary;
  dishes: DishSummary[];
  onDone: () => void;
}

export function DishRenameForm({ restaurantId, dish, dishes, onDone }: DishRenameFormProps) {
  const renameDish = useRenameDish();
  const [name, setName] = useState(dish.name);
  const [error, setError] = useState<string>();
  const nameKey = buildNameKey(name);
  const mergeTarget = dishes.find((other) => other !== dish && other.nameKey === nameKey);

  async function submitName() {
    const result = dishNameSchema.safeParse(name);
    setError(result.error?.issues[0]?.message);
    if (!result.success) {
      return;
    }
    const newName = mergeTarget?.name ?? result.data;
    try {
      await renameDish.mutateAsync({ restaurantId, nameKey: dish.nameKey, newName });
      AccessibilityInfo.announceForAccessibility(`${dish.name} is now ${newName}`);
      onDone();
    } catch {
      setError('That didn’t save. Try again.');
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Dish name"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={() => void submitName()}
        autoFocus
        returnKeyType="done"
      />
      {mergeTarget ? (
        <Banner icon="info" message={`This merges it with ${mergeTarget.name}.`} />
      ) : (
        <AppText preset="caption" color="textSecondary">
          This changes {formatCount(dish.entryCount, 'review')}. To merge two spellings, type the
          one you want to keep.
        </AppText>
      )}
      <Button
        label={mergeTarget ? 'Merge dishes' : 'Rename'}
        isBusy={renameDish.isPending}
        onPress={() => void submitName()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
