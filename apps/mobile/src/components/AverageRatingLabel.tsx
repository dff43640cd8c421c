import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { formatRating } from './labels';

export function AverageRatingLabel({ averageRating }: { averageRating: number }) {
  return (
    <View style={styles.row}>
      <Icon name="star" size={15} color="star" maxScale={2} />
      <AppText preset="rowTitle">{formatRating(averageRating)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
