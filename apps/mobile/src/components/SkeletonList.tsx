import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

const TITLE_WIDTHS = ['62%', '44%', '70%', '52%'] as const;

/** Grey placeholders in the shape of list rows. */
export function SkeletonList() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.captionLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.surface },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 16, borderRadius: 6, backgroundColor: colors.surface },
  captionLine: { width: '34%', height: 12 },
}));
