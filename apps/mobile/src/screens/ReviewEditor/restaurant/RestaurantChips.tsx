import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { SectionHeading } from '../../../components/SectionHeading';
import type { RestaurantListing } from '../../../domain/types';
import { spacing } from '../../../theme';

interface RestaurantChipsProps {
  heading: string;
  restaurants: RestaurantListing[];
  onChoose: (name: string) => void;
}

export function RestaurantChips({ heading, restaurants, onChoose }: RestaurantChipsProps) {
  if (restaurants.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading>{heading}</SectionHeading>
      <ChipRow>
        {restaurants.map(({ id, name, kind }) => (
          <ChoiceChip
            key={id}
            label={name}
            icon={kind}
            iconColor="textSecondary"
            onPress={() => onChoose(name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
});
