import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { DraftsBanner } from '../Drafts/DraftsBanner';
import { UnsavedReviewBanner } from '../ReviewEditor/UnsavedReviewBanner';

export function HomeBanners() {
  return (
    <View style={styles.banners}>
      <DraftsBanner />
      <UnsavedReviewBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
