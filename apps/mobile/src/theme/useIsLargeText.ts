import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH_AT_DEFAULT_SCALE = 270;

/** Whether text is so large for this screen's width that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH_AT_DEFAULT_SCALE;
}
