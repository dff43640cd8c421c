import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radii, spacing } from '../../theme';

export function RecordingBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <View style={styles.dot} />
      <AppText preset="barCaption" color="errorText" numberOfLines={1}>
        Recording
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.errorFill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.errorText },
}));
