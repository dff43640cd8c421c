import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { createRequiredContext } from '../services/createRequiredContext';
import { Divider } from './Divider';

type Edge = 'top' | 'bottom';

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ScrollEdgeState {
  /** Whether the screen's scroll view has content beyond each edge. */
  isClipped: Record<Edge, boolean>;
  reportMetrics: (metrics: ScrollMetrics) => void;
}

const EMPTY_METRICS: ScrollMetrics = { offset: 0, viewportHeight: 0, contentHeight: 0 };
/** Absorbs fractional layout sizes. */
const TOLERANCE_PT = 1;

const [ScrollEdgeContext, useScrollEdgeState] =
  createRequiredContext<ScrollEdgeState>('ScrollEdgeContext');

export function ScrollEdgeProvider({ children }: { children: ReactNode }) {
  const [isTopClipped, setIsTopClipped] = useState(false);
  const [isBottomClipped, setIsBottomClipped] = useState(false);
  const reportMetrics = useCallback(({ offset, viewportHeight, contentHeight }: ScrollMetrics) => {
    setIsTopClipped(offset > TOLERANCE_PT);
    setIsBottomClipped(
      viewportHeight > 0 && contentHeight - viewportHeight - offset > TOLERANCE_PT,
    );
  }, []);
  const state = useMemo(
    () => ({ isClipped: { top: isTopClipped, bottom: isBottomClipped }, reportMetrics }),
    [isTopClipped, isBottomClipped, reportMetrics],
  );
  return <ScrollEdgeContext value={state}>{children}</ScrollEdgeContext>;
}

/** Props for a screen's vertical scroll view. Of several, only one may have `isActive` true. */
export function useScrollEdgeProps(isActive = true) {
  const { reportMetrics } = useScrollEdgeState();
  const metricsRef = useRef(EMPTY_METRICS);

  useEffect(() => {
    if (!isActive) return;
    reportMetrics(metricsRef.current);
    return () => reportMetrics(EMPTY_METRICS);
  }, [isActive, reportMetrics]);

  function updateMetrics(change: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...change };
    if (isActive) {
      reportMetrics(metricsRef.current);
    }
  }

  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  } satisfies ScrollViewProps;
}

/** A hairline beside a fixed bar, visible only while content is clipped at `edge`. */
export function ScrollEdgeDivider({ edge }: { edge: Edge }) {
  const { isClipped } = useScrollEdgeState();
  return <Divider testID={`${edge}EdgeDivider`} style={!isClipped[edge] && styles.hidden} />;
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
