import { StyleSheet, View } from 'react-native';

import { VERDICTS, type VerdictCounts } from '../../../domain/types';
import { radii, useColors } from '../../../theme';

/** A bar split in proportion to `counts`. It is decorative: the text beside it gives the counts. */
export function VerdictBar({ counts, height = 8 }: { counts: VerdictCounts; height?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {VERDICTS.filter((verdict) => counts[verdict] > 0).map((verdict) => (
        <View
          key={verdict}
          style={[
            styles.segment,
            { flex: counts[verdict], minWidth: height, backgroundColor: colors[`${verdict}Bar`] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { borderRadius: radii.pill },
});
