import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;

function PageDot({ isCurrent }: { isCurrent: boolean }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE),
  }));
  return <Animated.View style={[styles.dot, isCurrent && styles.currentDot, widthStyle]} />;
}

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={useStyles().row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <PageDot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignSelf: 'center', flexDirection: 'row', gap: 6, marginBottom: 10 },
  dot: { height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.starEmpty },
  currentDot: { backgroundColor: colors.primary },
}));
