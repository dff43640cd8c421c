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

/** A 32-bit polynomial hash, in which the position of each letter counts. */
function hashText(text: string): number {
  return [...text].reduce(
    (hash, letter) => (hash * 31 + (letter.codePointAt(0) ?? 0)) % 2 ** 32,
    0,
  );
}

function getShades(nameKey: string) {
  return monogramShades[hashText(nameKey) % monogramShades.length] ?? monogramShades[0];
}

export function MonogramTile({
  name,
  isSmall = false,
  isMuted = false,
  isRound = false,
}: MonogramTileProps) {
  const colors = useColors();
  const scheme = useThemeScheme();
  const nameKey = buildNameKey(name);
  const [initial = ''] = nameKey.replace(/^the /, '');
  const { fill, text } = getShades(nameKey)[scheme];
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
