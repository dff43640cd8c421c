import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableArea } from '../../components/PressableArea';
import { createThemedStyles, spacing } from '../../theme';

export type DetailTab = 'dishes' | 'reviews' | 'statistics';

interface DetailTabBarProps {
  selectedTab: DetailTab;
  dishCount: number | undefined;
  reviewCount: number;
  onSelect: (tab: DetailTab) => void;
}

/** Underlined tabs, which scroll sideways when large text makes them wider than the screen. */
export function DetailTabBar({ selectedTab, dishCount, reviewCount, onSelect }: DetailTabBarProps) {
  const styles = useStyles();
  const tabs: { tab: DetailTab; label: string }[] = [
    { tab: 'dishes', label: dishCount ? `Dishes ${dishCount}` : 'Dishes' },
    { tab: 'reviews', label: `Reviews ${reviewCount}` },
    { tab: 'statistics', label: 'Statistics' },
  ];
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ tab, label }) => (
          <PressableArea
            key={tab}
            role="tab"
            label={label}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <AppText preset="tabTitle" color={tab === selectedTab ? 'primary' : 'textSecondary'}>
              {label}
            </AppText>
            {tab === selectedTab && <View style={styles.underline} />}
          </PressableArea>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, alignItems: 'center', padding: spacing.md },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
