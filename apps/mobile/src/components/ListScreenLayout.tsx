import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { DetailBar } from './DetailBar';
import { ScreenLayout } from './ScreenLayout';
import { ScreenList } from './ScreenList';

const PAGE_TITLE_HEIGHT = 40;

interface ListScreenLayoutProps<Item> extends FlashListProps<Item> {
  /** Appears in the bar once the page title in the list's header has scrolled out of view. */
  title: string;
}

/** A stack screen that is one virtualized list. */
export function ListScreenLayout<Item>({ title, ...listProps }: ListScreenLayoutProps<Item>) {
  const insets = useSafeAreaInsets();
  const [isPageTitleHidden, setIsPageTitleHidden] = useState(false);
  return (
    <ScreenLayout
      isScrollable={false}
      header={<DetailBar title={isPageTitleHidden ? title : undefined} />}
    >
      <ScreenList
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsPageTitleHidden(nativeEvent.contentOffset.y > PAGE_TITLE_HEIGHT)
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: insets.bottom + spacing.xl,
        }}
        {...listProps}
      />
    </ScreenLayout>
  );
}
