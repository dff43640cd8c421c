import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { KindSelector } from '../../../components/KindSelector';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme';
import type { ReviewControl } from '../reviewControl';
import { ReviewTextField } from '../ReviewTextField';

/** The optional area and kind of a restaurant that this review will create. */
export function NewRestaurantFields({ control }: { control: ReviewControl }) {
  const kind = useController({ control, name: 'restaurantKind' }).field;
  const mode = useWatch({ control, name: 'mode' });
  const hasArea = useWatch({ control, name: 'restaurantArea', compute: (area) => area !== '' });
  const [isExpanded, setIsExpanded] = useState(hasArea || kind.value !== null);

  if (!isExpanded) {
    return <TextButton icon="add" label="Add area and type" onPress={() => setIsExpanded(true)} />;
  }
  return (
    <View style={styles.fields}>
      <ReviewTextField
        control={control}
        name="restaurantArea"
        label="Area (optional)"
        placeholder="Neighbourhood"
        autoCapitalize="words"
      />
      <KindSelector value={kind.value ?? mode} onChange={kind.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginVertical: spacing.sm },
});
