import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Tracks the page of a horizontal ScrollView whose pages are as wide as the window. */
export function usePager(pageCount: number) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function scrollToPage(index: number, animated = !isMotionReduced): void {
    scrollRef.current?.scrollTo({ x: index * width, animated });
  }

  function updatePageIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setPageIndex(Math.min(Math.max(nearestIndex, 0), pageCount - 1));
  }

  const scrollViewProps = {
    ref: scrollRef,
    horizontal: true,
    pagingEnabled: true,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
    onScroll: updatePageIndex,
    // A resized window, as in split screen, moves the page boundaries.
    onContentSizeChange: () => scrollToPage(pageIndex, false),
  };
  return { pageIndex, scrollToPage, scrollViewProps };
}
