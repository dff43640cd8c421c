import { StyleSheet, View } from 'react-native';

import { buildNameKey } from '../domain/nameKey';
import { monogramShades, radii, useColors, useThemeScheme } from '../theme';
import { AppText } from './AppText';

interface MonogramTileProps {
  name: string;
  isSmall?: boolean;
  /** Grey, for a closed restaurant. */
  isMuted?: boolean;
  /** A circle, for a person. */
  isRound?: boolean;
}

function getShades(nameKey: string) {
  const codePointSum = [...nameKey].reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0);
  return monogramShades[codePointSum % monogramShades.length] ?? monogramShades[0];
}

export function MonogramTile({
  name,
  isSmall = false,
  isMuted = false,
  isRound = false,
}: MonogramTileProps) {
  const colors = useColors();
  const isDark = useThemeScheme() === 'dark';
  const nameKey = buildNameKey(name);
  const [initial = ''] = nameKey.replace(/^the /, '');
  const { pale, deep } = getShades(nameKey);
  const [fill, text] = isDark ? [deep, pale] : [pale, deep];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isSmall && styles.smallTile,
        isRound && styles.roundTile,
        { backgroundColor: isMuted ? colors.surface : fill },
      ]}
    >
      <AppText
        preset={isSmall ? 'monogramSmall' : 'monogram'}
        style={{ color: isMuted ? colors.textSecondary : text }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallTile: { width: 36, height: 36, borderRadius: radii.chip },
  roundTile: { borderRadius: radii.pill },
});
