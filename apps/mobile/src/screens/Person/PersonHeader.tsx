import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getNamePreset } from '../../components/getNamePreset';
import { MonogramTile } from '../../components/MonogramTile';
import { spacing, useIsLargeText } from '../../theme';

export function PersonHeader({ name }: { name: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {!isLargeText && <MonogramTile name={name} isRound />}
      <AppText role="heading" preset={getNamePreset(name)} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
