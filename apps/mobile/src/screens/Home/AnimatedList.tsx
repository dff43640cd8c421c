import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { ScreenList } from '../../components/ScreenList';

const SCROLL_IDLE_MS = 200;
const ENTER_ANIMATION = FadeIn.duration(220);
const EXIT_ANIMATION = FadeOut.duration(140);
const MOVE_ANIMATION = LinearTransition.duration(220);

const IsScrollingContext = createContext(false);

function AnimatedCell({ children, ...viewProps }: ViewProps) {
  // While the list scrolls, a cell moves only because it is recycled, which must not be visible.
  const isScrolling = use(IsScrollingContext);
  return (
    <Animated.View layout={isScrolling ? undefined : MOVE_ANIMATION} {...viewProps}>
      <Animated.View entering={ENTER_ANIMATION} exiting={EXIT_ANIMATION}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this value changes. */
  scrollResetKey: string;
}

/** A FlashList whose rows fade in and out, and slide to their new positions, when `data` changes. */
export function AnimatedList<Item>({ data, scrollResetKey, ...props }: AnimatedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isScrolling, setIsScrolling] = useState(false);
  const [renderedData, setRenderedData] = useState(data);
  useScrollToTop(listRef);

  // FlashList must be told before the render that changes its data, so the data lags one render.
  useLayoutEffect(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    setRenderedData(data);
  }, [data]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  function handleScroll() {
    setIsScrolling(true);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => setIsScrolling(false), SCROLL_IDLE_MS);
  }

  return (
    <IsScrollingContext value={isScrolling}>
      <ScreenList
        ref={listRef}
        data={renderedData}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        {...props}
      />
    </IsScrollingContext>
  );
}
