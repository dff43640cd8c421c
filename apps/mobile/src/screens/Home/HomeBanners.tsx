import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { DraftsBanner } from '../Drafts/DraftsBanner';

export function HomeBanners() {
  return (
    <View style={styles.banners}>
      <DraftsBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
