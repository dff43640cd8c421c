import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarRowProps {
  rating: number;
  size?: number;
  /** Inside an element whose label gives the rating. TalkBack would stop on the stars as well. */
  isDecorative?: boolean;
}

/** Five read-only stars, filled up to `rating`, which can be fractional. */
export function StarRow({ rating, size = 14, isDecorative = false }: StarRowProps) {
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={`${rating} out of 5 stars`}
      style={styles.row}
    >
      {STAR_VALUES.map((value) => (
        <View key={value}>
          <Icon name="star" size={size} color={value <= rating ? 'star' : 'starEmpty'} />
          {value > rating && value - 1 < rating && (
            <View style={[styles.partialStar, { width: `${100 * (rating % 1)}%` }]}>
              <Icon name="star" size={size} color="star" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  partialStar: { position: 'absolute', flexDirection: 'row', overflow: 'hidden' },
});
