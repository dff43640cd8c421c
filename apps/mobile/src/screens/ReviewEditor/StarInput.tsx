import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { formatCount } from '../../components/labels';
import { PressableArea } from '../../components/PressableArea';
import { STAR_VALUES } from '../../components/StarRow';
import { useServices } from '../../services/ServicesContext';

interface StarInputProps {
  label: string;
  rating: number | null;
  onSelect: (rating: number) => void;
  size: number;
}

export function StarInput({ label, rating, onSelect, size }: StarInputProps) {
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <PressableArea
          key={value}
          role="radio"
          label={formatCount(value, 'star')}
          aria-checked={value === rating}
          onPress={() => {
            haptics.triggerFeedback('selection');
            onSelect(value);
          }}
          style={styles.star}
        >
          <Icon
            name="star"
            size={size}
            maxScale={1.15}
            color={value <= (rating ?? 0) ? 'star' : 'starEmpty'}
          />
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { alignItems: 'center', paddingHorizontal: 5 },
});
