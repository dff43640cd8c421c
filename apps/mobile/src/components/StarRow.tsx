import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** Five read-only stars, filled to the nearest whole `rating`. */
export function StarRow({ rating, size = 14 }: { rating: number; size?: number }) {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name="star"
          size={size}
          color={value <= Math.round(rating) ? 'star' : 'starEmpty'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
