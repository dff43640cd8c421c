import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { joinDetails } from '../../../components/labels';
import { MonogramTile } from '../../../components/MonogramTile';
import type { RestaurantListing } from '../../../domain/types';
import { spacing, useIsLargeText } from '../../../theme';

export function describeSavedRestaurant({ area, closed }: RestaurantListing): string {
  return joinDetails(['In your notebook', area, closed && 'Closed']);
}

interface RestaurantIdentityProps {
  name: string;
  caption: string;
}

export function RestaurantIdentity({ name, caption }: RestaurantIdentityProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <MonogramTile name={name} />}
      <View style={styles.text}>
        <AppText preset="rowTitle">{name}</AppText>
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
