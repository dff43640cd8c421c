import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function AverageRatingLabel({ averageRating }: { averageRating: number }) {
  return (
    <View style={styles.row}>
      <Icon name="star" size={15} color="star" maxScale={2} />
      <AppText preset="rowTitle">{averageRating.toFixed(1)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
