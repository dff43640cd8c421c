import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableArea } from '../../components/PressableArea';
import { createThemedStyles, spacing, useIsLargeText } from '../../theme';

export type DetailTab = 'dishes' | 'reviews' | 'statistics';

interface DetailTabBarProps {
  selectedTab: DetailTab;
  dishCount: number | undefined;
  reviewCount: number;
  onSelect: (tab: DetailTab) => void;
}

/** Underlined tabs. With large text they leave out their counts, so that all three fit. */
export function DetailTabBar({ selectedTab, dishCount, reviewCount, onSelect }: DetailTabBarProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tabs: { tab: DetailTab; title: string; count?: number }[] = [
    { tab: 'dishes', title: 'Dishes', count: dishCount },
    { tab: 'reviews', title: 'Reviews', count: reviewCount },
    { tab: 'statistics', title: 'Statistics' },
  ];
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ tab, title, count }) => {
        const isSelected = tab === selectedTab;
        const label = count ? `${title} ${count}` : title;
        return (
          <PressableArea
            key={tab}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <AppText preset="tabTitle" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
              {isLargeText ? title : label}
            </AppText>
            {isSelected && <View style={styles.underline} />}
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  tab: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
