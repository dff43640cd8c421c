import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { PageHeader } from '../components/PageHeader';
import { QueryFallback } from '../components/QueryFallback';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { useRestaurantCounts } from '../hooks/restaurants';
import { useSettings } from '../hooks/settings';
import type { TabScreenProps } from '../navigation/routes';
import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '../theme';
import { HomeBanners } from './Home/HomeBanners';
import { RestaurantList } from './Home/RestaurantList';
import { SortMenu } from './Home/SortMenu';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const isLargeText = useIsLargeText();
  const settings = useSettings().data;
  const countsQuery = useRestaurantCounts(settings?.hideClosed ?? false);
  const counts = countsQuery.data;
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);

  const header = (
    <PageHeader title="Restaurants">
      <IconButton
        icon="add"
        label="Add a restaurant"
        fill="surface"
        onPress={() => navigation.navigate('RestaurantEditor', {})}
      />
      {counts?.total !== 0 && (
        <IconButton
          icon="sort"
          label="Sort"
          fill="surface"
          onPress={() => setIsSortMenuOpen(true)}
        />
      )}
    </PageHeader>
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Record"
        icon="microphone"
        onPress={() => navigation.navigate('Record', {})}
        style={styles.recordButton}
      />
      <Button
        label="Type"
        icon={isLargeText ? undefined : 'edit'}
        variant="tinted"
        onPress={() => navigation.navigate('ReviewEditor', { kind: 'new' })}
      />
    </View>
  );

  if (settings && counts && counts.total > 0) {
    // With large text the header scrolls away, which leaves the rows enough height.
    return (
      <ScreenLayout isScrollable={false} header={!isLargeText && header} footer={footer}>
        <RestaurantList view={settings} counts={counts} header={isLargeText && header} />
        {isSortMenuOpen && (
          <SortMenu currentSort={settings.homeSort} onClose={() => setIsSortMenuOpen(false)} />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} footer={footer}>
      <HomeBanners />
      {counts ? (
        <StateView
          icon="microphone"
          title="No restaurants yet — record your first meal."
          message="Say where you ate, what was good and what to skip. It takes a few seconds."
        />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback query={countsQuery} />
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  recordButton: { flex: 1 },
  // Leaves room for the filter chips, so that the rows appear where their placeholders were.
  fallback: { flexGrow: 1, paddingTop: MIN_TOUCH_SIZE },
});
