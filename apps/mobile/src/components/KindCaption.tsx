import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RestaurantKind } from '../domain/types';
import { textPresets } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const { style: captionStyle, maxScale } = textPresets.caption;

/** Uses no-break spaces, so that "3 reviews" and "9 January" stay on one line. */
function joinNumbersToWords(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** A grey line of details, led by the icon of a restaurant's kind or a review's mode. */
export function KindCaption({ kind, text }: { kind: RestaurantKind; text: string }) {
  const { fontScale } = useWindowDimensions();
  const lineHeight = captionStyle.lineHeight * Math.min(fontScale, maxScale);
  return (
    <View style={styles.caption}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={kind} size={11} color="textSecondary" maxScale={2} />
      </View>
      <AppText preset="caption" color="textSecondary" style={styles.text}>
        {joinNumbersToWords(text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
