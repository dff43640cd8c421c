import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  ScrollEdgeDivider,
  ScrollEdgeProvider,
  useScrollEdgeProps,
} from '../../src/components/ScrollEdges';

const VIEWPORT_HEIGHT = 500;

function TestScrollView() {
  return <ScrollView testID="scrollView" {...useScrollEdgeProps()} />;
}

function renderScrolledContent(contentHeight: number, offset: number): void {
  render(
    <ScrollEdgeProvider>
      <ScrollEdgeDivider edge="top" />
      <TestScrollView />
      <ScrollEdgeDivider edge="bottom" />
    </ScrollEdgeProvider>,
  );
  const scrollView = screen.getByTestId('scrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: offset } } });
}

function getDivider(edge: 'top' | 'bottom') {
  return screen.getByTestId(`${edge}EdgeDivider`);
}

it('shows no divider for content that fits', () => {
  renderScrolledContent(VIEWPORT_HEIGHT, 0);

  expect(getDivider('top')).not.toBeVisible();
  expect(getDivider('bottom')).not.toBeVisible();
});

it('shows only the bottom divider at the start of long content', () => {
  renderScrolledContent(VIEWPORT_HEIGHT + 400, 0);

  expect(getDivider('top')).not.toBeVisible();
  expect(getDivider('bottom')).toBeVisible();
});

it('shows only the top divider at the end of long content', () => {
  renderScrolledContent(VIEWPORT_HEIGHT + 400, 400);

  expect(getDivider('top')).toBeVisible();
  expect(getDivider('bottom')).not.toBeVisible();
});
