import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useScrollEdgeProps } from './ScrollEdges';

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onLayout' | 'onContentSizeChange'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualized list of a `ScreenLayout` whose `isScrollable` is false. */
export function ScreenList<Item>({ onScroll, ...listProps }: ScreenListProps<Item>) {
  const edgeProps = useScrollEdgeProps();
  return (
    <FlashList
      {...listProps}
      {...edgeProps}
      onScroll={(event) => {
        edgeProps.onScroll(event);
        onScroll?.(event);
      }}
    />
  );
}
